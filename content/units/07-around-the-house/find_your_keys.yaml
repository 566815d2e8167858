id: find_your_keys
title: Where are my keys?
goal: Say where things are and where to put them.
grammar: [postpositions]
words:
  - id: chabi
    script: চাবি
    romanization: chabi
    english: key
    partOfSpeech: noun
  - id: tebil
    script: টেবিল
    romanization: ṭebil
    english: table
    partOfSpeech: noun
  - id: bichhana
    script: বিছানা
    romanization: bichhana
    english: bed
    partOfSpeech: noun
  - id: opore
    script: ওপরে
    romanization: opore
    english: on, above
    partOfSpeech: postposition
    searchTerms: [upstairs]
    forms:
      - { script: ওপর, romanization: opor, english: on }
      - { script: ওপরের, romanization: oporer, english: upper }
  - id: niche
    script: নিচে
    romanization: niche
    english: under, below
    partOfSpeech: postposition
    searchTerms: [downstairs]
    forms:
      - { script: নিচের, romanization: nicher, english: lower }
  - id: bhetore
    script: ভেতরে
    romanization: bhetore
    english: inside
    partOfSpeech: postposition
    forms:
      - { script: ভেতর, romanization: bhetor, english: inside }
  - id: rakha
    script: রাখা
    romanization: rakha
    english: to put, to keep
    partOfSpeech: verb
