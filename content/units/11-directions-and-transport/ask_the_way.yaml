id: ask_the_way
title: Ask the way
goal: Ask for directions and follow them.
grammar: []
words:
  - id: rasta
    script: রাস্তা
    romanization: rasta
    english: road, street
    partOfSpeech: noun
    searchTerms: [way]
  - id: dan
    script: ডান
    romanization: ḍan
    english: right (side)
    partOfSpeech: adjective
  - id: bam
    script: বাম
    romanization: bam
    english: left (side)
    partOfSpeech: adjective
    regionalVariant: { region: westBengal, script: বাঁ, romanization: bã }
  - id: shoja
    script: সোজা
    romanization: shoja
    english: straight
    partOfSpeech: adverb
  - id: dik
    script: দিক
    romanization: dik
    english: direction, side
    partOfSpeech: noun
    forms:
      - { script: এদিকে, romanization: edike, english: this way }
      - { script: ওদিকে, romanization: odike, english: that way }
  - id: dur
    script: দূর
    romanization: dur
    english: far, distance
    partOfSpeech: adjective
    forms:
      - { script: দূরে, romanization: dure, english: far away }
