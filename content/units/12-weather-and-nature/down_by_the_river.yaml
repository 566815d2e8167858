id: down_by_the_river
title: Down by the river
goal: Describe a village and its river.
grammar: []
words:
  - id: nodi
    script: নদী
    romanization: nodi
    english: river
    partOfSpeech: noun
  - id: nouka
    script: নৌকা
    romanization: nouka
    english: boat
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নৌকো, romanization: nouko }
  - id: gram
    script: গ্রাম
    romanization: gram
    english: village
    partOfSpeech: noun
  - id: gachh
    script: গাছ
    romanization: gachh
    english: tree, plant
    partOfSpeech: noun
  - id: ful
    script: ফুল
    romanization: ful
    english: flower
    partOfSpeech: noun
  - id: pukur
    script: পুকুর
    romanization: pukur
    english: pond
    partOfSpeech: noun
