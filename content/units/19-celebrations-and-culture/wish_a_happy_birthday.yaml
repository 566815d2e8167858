id: wish_a_happy_birthday
title: Happy birthday
goal: Give a present and wish someone well.
grammar: [third_person_wishes]
words:
  - id: jonmodin
    script: জন্মদিন
    romanization: jônmodin
    english: birthday
    partOfSpeech: noun
  - id: upohar
    script: উপহার
    romanization: upohar
    english: gift
    partOfSpeech: noun
    searchTerms: [present]
  - id: payesh
    script: পায়েস
    romanization: payesh
    english: rice pudding
    partOfSpeech: noun
  - id: anondo
    script: আনন্দ
    romanization: anondo
    english: joy
    partOfSpeech: noun
    synonyms: [khushi, moja]
  - id: dowa
    script: দোয়া
    romanization: dowa
    english: blessing (Muslim)
    partOfSpeech: noun
    searchTerms: [prayer]
  - id: ashirbad
    script: আশীর্বাদ
    romanization: ashirbad
    english: blessing (Hindu)
    partOfSpeech: noun
    synonyms: [dowa]
