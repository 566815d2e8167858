id: until_next_time
title: Until next time
goal: Thank your hosts and say a proper farewell.
grammar: []
words:
  - id: biday
    script: বিদায়
    romanization: biday
    english: farewell
    partOfSpeech: noun
    synonyms: [ashi_goodbye, allah_hafej, dekha_hobe, bhalo_thakben]
  - id: kritoggo
    script: কৃতজ্ঞ
    romanization: kritoggo
    english: grateful
    partOfSpeech: adjective
  - id: jotno
    script: যত্ন
    romanization: jôtno
    english: care
    partOfSpeech: noun
  - id: apon
    script: আপন
    romanization: apôn
    english: one’s own, close
    partOfSpeech: adjective
    synonyms: [nije]
  - id: sriti
    script: স্মৃতি
    romanization: sriti
    english: memory
    partOfSpeech: noun
  - id: mone_rakha
    script: মনে রাখা
    romanization: mone rakha
    english: to keep in mind
    partOfSpeech: verb
    synonyms: [mone_thaka, mone_pora]
