id: not_yet
title: Not yet
goal: Say what you haven’t done.
grammar: [perfect_negative]
words:
  - id: ekhono
    script: এখনো
    romanization: êkhono
    english: still, yet
    partOfSpeech: adverb
  - id: kokhono
    script: কখনো
    romanization: kôkhono
    english: ever
    partOfSpeech: adverb
    searchTerms: [never]
  - id: bar
    script: বার
    romanization: bar
    english: time (occasion)
    partOfSpeech: noun
    synonyms: [shomoy]
    forms:
      - { script: একবার, romanization: êkbar, english: once }
      - { script: দুবার, romanization: dubar, english: twice }
      - { script: তিনবার, romanization: tinbar, english: three times }
      - { script: অনেকবার, romanization: ônekbar, english: many times }
      - { script: কতবার, romanization: kôtobar, english: how many times }
  - id: prothom
    script: প্রথম
    romanization: prothom
    english: first
    partOfSpeech: adjective
    forms:
      - { script: প্রথমে, romanization: prothome, english: at first }
  - id: cheshta_kora
    script: চেষ্টা করা
    romanization: cheshṭa kôra
    english: to try
    partOfSpeech: verb
    forms:
      - { script: চেষ্টা, romanization: cheshṭa, english: effort }
  - id: sinema
    script: সিনেমা
    romanization: sinema
    english: movie
    partOfSpeech: noun
    searchTerms: [film, cinema]
