id: get_well_soon
title: Get well soon
goal: Check on someone and give advice.
grammar: [advice]
words:
  - id: bisram
    script: বিশ্রাম
    romanization: bisram
    english: rest
    partOfSpeech: noun
  - id: chinta
    script: চিন্তা
    romanization: chinta
    english: worry, thought
    partOfSpeech: noun
  - id: uchit
    script: উচিত
    romanization: uchit
    english: should, proper
    partOfSpeech: adjective
    searchTerms: [ought]
  - id: shustho
    script: সুস্থ
    romanization: shustho
    english: healthy, recovered
    partOfSpeech: adjective
    synonyms: [bhalo]
  - id: durbol
    script: দুর্বল
    romanization: durbôl
    english: weak
    partOfSpeech: adjective
  - id: koma
    script: কমা
    romanization: kôma
    english: to decrease
    partOfSpeech: verb
    synonyms: [komano]
