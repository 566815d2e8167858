id: at_the_pharmacy
title: At the pharmacy
goal: Buy medicine and understand how to take it.
grammar: [future_request, verbal_noun]
words:
  - id: oshudh
    script: ওষুধ
    romanization: oshudh
    english: medicine
    partOfSpeech: noun
  - id: farmesi
    script: ফার্মেসি
    romanization: farmesi
    english: pharmacy
    partOfSpeech: noun
    searchTerms: [chemist, drugstore]
  - id: khali
    script: খালি
    romanization: khali
    english: empty
    partOfSpeech: adjective
  - id: bela
    script: বেলা
    romanization: bêla
    english: time of day, mealtime
    partOfSpeech: noun
    synonyms: [shomoy]
  - id: chamoch
    script: চামচ
    romanization: chamoch
    english: spoon
    partOfSpeech: noun
  - id: kibhabe
    script: কীভাবে
    romanization: kibhabe
    english: how, in what way
    partOfSpeech: adverb
    synonyms: [kemon]
