id: address_your_elders
title: What to call people
goal: Address older relatives and strangers warmly.
grammar: [kinship_address]
words:
  - id: bhaiya
    script: ভাইয়া
    romanization: bhaiya
    english: older brother (Muslim families)
    partOfSpeech: noun
    synonyms: [bhai]
  - id: apa
    script: আপা
    romanization: apa
    english: older sister (Muslim families)
    partOfSpeech: noun
    synonyms: [bon_sister]
    forms:
      - { script: আপু, romanization: apu, english: older sister (affectionate) }
  - id: dada
    script: দাদা
    romanization: dada
    english: older brother (Hindu families)
    partOfSpeech: noun
    synonyms: [bhaiya, bhai]
    searchTerms: [grandfather]
  - id: didi
    script: দিদি
    romanization: didi
    english: older sister (Hindu families)
    partOfSpeech: noun
    synonyms: [apa, bon_sister]
  - id: amma
    script: আম্মা
    romanization: amma
    english: mom (Muslim families)
    partOfSpeech: noun
    synonyms: [ma]
    searchTerms: [mother]
  - id: abba
    script: আব্বা
    romanization: abba
    english: dad (Muslim families)
    partOfSpeech: noun
    synonyms: [baba]
    searchTerms: [father]
