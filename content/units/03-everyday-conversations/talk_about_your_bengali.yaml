id: talk_about_your_bengali
title: I speak a little
goal: Say what you understand and ask what a word means.
grammar: [infinitive]
words:
  - id: para_be_able_to
    script: পারা
    romanization: para
    english: to be able to
    partOfSpeech: verb
    searchTerms: [can]
  - id: bojha
    script: বোঝা
    romanization: bojha
    english: to understand
    partOfSpeech: verb
  - id: jana
    script: জানা
    romanization: jana
    english: to know (a fact)
    partOfSpeech: verb
  - id: shekha
    script: শেখা
    romanization: shekha
    english: to learn
    partOfSpeech: verb
  - id: chawa
    script: চাওয়া
    romanization: chawa
    english: to want
    partOfSpeech: verb
  - id: mane
    script: মানে
    romanization: mane
    english: meaning, I mean
    partOfSpeech: noun
  - id: ingreji
    script: ইংরেজি
    romanization: ingreji
    english: English (language)
    partOfSpeech: noun
