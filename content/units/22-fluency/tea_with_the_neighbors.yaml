id: tea_with_the_neighbors
title: Tea with the neighbors
goal: Discuss how the neighborhood has changed.
grammar: [echo_words]
words:
  - id: para_neighborhood
    script: পাড়া
    romanization: paṛa
    english: neighborhood
    partOfSpeech: noun
  - id: protibeshi
    script: প্রতিবেশী
    romanization: protibeshi
    english: neighbor
    partOfSpeech: noun
    searchTerms: [neighbour]
  - id: ajkal
    script: আজকাল
    romanization: ajkal
    english: these days
    partOfSpeech: adverb
    searchTerms: [nowadays]
  - id: alap
    script: আলাপ
    romanization: alap
    english: acquaintance, conversation
    partOfSpeech: noun
    synonyms: [kotha, adda, porichoy]
  - id: tachhara
    script: তাছাড়া
    romanization: tachhaṛa
    english: besides
    partOfSpeech: conjunction
  - id: shadharonoto
    script: সাধারণত
    romanization: shadharônoto
    english: usually
    partOfSpeech: adverb
