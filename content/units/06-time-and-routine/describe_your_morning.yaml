id: describe_your_morning
title: Your morning
goal: Say what you do each morning.
grammar: []
words:
  - id: shokal
    script: সকাল
    romanization: shôkal
    english: morning
    partOfSpeech: noun
  - id: otha
    script: ওঠা
    romanization: oṭha
    english: to get up, to get on
    partOfSpeech: verb
  - id: ghum
    script: ঘুম
    romanization: ghum
    english: sleep
    partOfSpeech: noun
  - id: gosol_kora
    script: গোসল করা
    romanization: gosol kôra
    english: to bathe
    partOfSpeech: verb
    regionalVariant: { region: westBengal, script: স্নান করা, romanization: snan kôra }
    searchTerms: [shower]
  - id: nashta
    script: নাশতা
    romanization: nashta
    english: breakfast, snack
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জলখাবার, romanization: jôlkhabar }
  - id: tarpor
    script: তারপর
    romanization: tarpôr
    english: after that
    partOfSpeech: adverb
    synonyms: [pore, tahole, tai]
    searchTerms: [then]
  - id: roj
    script: রোজ
    romanization: roj
    english: every day
    partOfSpeech: adverb
    searchTerms: [daily]
