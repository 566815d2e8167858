id: feeling_unwell
title: I don’t feel well
goal: Describe your symptoms.
grammar: []
words:
  - id: jor
    script: জ্বর
    romanization: jôr
    english: fever
    partOfSpeech: noun
  - id: kashi
    script: কাশি
    romanization: kashi
    english: cough
    partOfSpeech: noun
  - id: shordi
    script: সর্দি
    romanization: shordi
    english: head cold
    partOfSpeech: noun
    synonyms: [thanda]
    searchTerms: [runny nose]
  - id: gola
    script: গলা
    romanization: gôla
    english: throat, voice
    partOfSpeech: noun
    searchTerms: [neck]
  - id: oshustho
    script: অসুস্থ
    romanization: ôshustho
    english: sick
    partOfSpeech: adjective
    searchTerms: [ill]
  - id: bomi
    script: বমি
    romanization: bomi
    english: vomiting
    partOfSpeech: noun
    searchTerms: [nausea]
