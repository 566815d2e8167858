id: in_bengali_class
title: In Bengali class
goal: Ask a teacher for help with a word.
grammar: [causative]
words:
  - id: klas
    script: ক্লাস
    romanization: klas
    english: class
    partOfSpeech: noun
  - id: bhasha
    script: ভাষা
    romanization: bhasha
    english: language
    partOfSpeech: noun
  - id: shobdo
    script: শব্দ
    romanization: shôbdo
    english: word, sound
    partOfSpeech: noun
    synonyms: [kotha]
    searchTerms: [noise]
  - id: shohoj
    script: সহজ
    romanization: shôhoj
    english: easy
    partOfSpeech: adjective
  - id: kothin
    script: কঠিন
    romanization: koṭhin
    english: difficult
    partOfSpeech: adjective
    synonyms: [shokto]
    searchTerms: [hard]
  - id: bojhano
    script: বোঝানো
    romanization: bojhano
    english: to explain
    partOfSpeech: verb
    synonyms: [porano]
  - id: jiggesh_kora
    script: জিজ্ঞেস করা
    romanization: jiggesh kôra
    english: to ask
    partOfSpeech: verb
