id: open_the_window
title: Open the window
goal: Ask someone to open, close or switch on something.
grammar: []
words:
  - id: dorja
    script: দরজা
    romanization: dôrja
    english: door
    partOfSpeech: noun
  - id: janala
    script: জানালা
    romanization: janala
    english: window
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জানলা, romanization: janla }
  - id: khola
    script: খোলা
    romanization: khola
    english: to open
    partOfSpeech: verb
  - id: bondho
    script: বন্ধ
    romanization: bôndho
    english: closed, off
    partOfSpeech: adjective
    searchTerms: [shut]
  - id: alo
    script: আলো
    romanization: alo
    english: light, lamp
    partOfSpeech: noun
  - id: pakha
    script: পাখা
    romanization: pakha
    english: fan
    partOfSpeech: noun
  - id: chalano
    script: চালানো
    romanization: chalano
    english: to switch on, to drive
    partOfSpeech: verb
