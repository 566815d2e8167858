id: spot_the_animals
title: Spot the animals
goal: Name the animals around you.
grammar: []
words:
  - id: pakhi
    script: পাখি
    romanization: pakhi
    english: bird
    partOfSpeech: noun
  - id: goru
    script: গরু
    romanization: goru
    english: cow
    partOfSpeech: noun
  - id: kukur
    script: কুকুর
    romanization: kukur
    english: dog
    partOfSpeech: noun
  - id: biral
    script: বিড়াল
    romanization: biṛal
    english: cat
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: বেড়াল, romanization: beṛal }
  - id: bagh
    script: বাঘ
    romanization: bagh
    english: tiger
    partOfSpeech: noun
  - id: bhoy
    script: ভয়
    romanization: bhôy
    english: fear
    partOfSpeech: noun
    searchTerms: [afraid, scared]
  - id: daka
    script: ডাকা
    romanization: ḍaka
    english: to call out, to summon
    partOfSpeech: verb
