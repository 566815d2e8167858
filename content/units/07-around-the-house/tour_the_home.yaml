id: tour_the_home
title: Show me around
goal: Ask where the rooms are.
grammar: []
words:
  - id: basha
    script: বাসা
    romanization: basha
    english: apartment, city home
    partOfSpeech: noun
    synonyms: [bari]
    searchTerms: [flat]
  - id: ghor
    script: ঘর
    romanization: ghôr
    english: room
    partOfSpeech: noun
    synonyms: [bari, basha]
  - id: rannaghor
    script: রান্নাঘর
    romanization: rannaghôr
    english: kitchen
    partOfSpeech: noun
  - id: bathrum
    script: বাথরুম
    romanization: bathrum
    english: bathroom
    partOfSpeech: noun
    searchTerms: [toilet, restroom]
  - id: baranda
    script: বারান্দা
    romanization: baranda
    english: balcony, veranda
    partOfSpeech: noun
  - id: pashe
    script: পাশে
    romanization: pashe
    english: beside
    partOfSpeech: postposition
    synonyms: [kachhe]
    searchTerms: [next to]
    forms:
      - { script: পাশের, romanization: pasher, english: 'next, neighboring' }
      - { script: পাশেই, romanization: pashei, english: right beside }
