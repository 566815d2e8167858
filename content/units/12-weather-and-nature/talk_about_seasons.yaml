id: talk_about_seasons
title: The six seasons
goal: Say which season you like best.
grammar: []
words:
  - id: ritu
    script: ঋতু
    romanization: ritu
    english: season
    partOfSpeech: noun
  - id: grishsho
    script: গ্রীষ্ম
    romanization: grishsho
    english: summer
    partOfSpeech: noun
  - id: borsha
    script: বর্ষা
    romanization: bôrsha
    english: monsoon
    partOfSpeech: noun
    searchTerms: [rainy season]
  - id: shit
    script: শীত
    romanization: shit
    english: winter, chill
    partOfSpeech: noun
    synonyms: [thanda, shordi]
  - id: boshonto
    script: বসন্ত
    romanization: bôshonto
    english: spring
    partOfSpeech: noun
  - id: priyo
    script: প্রিয়
    romanization: priyo
    english: favorite, dear
    partOfSpeech: adjective
    synonyms: [pochhondo]
    searchTerms: [favourite]
