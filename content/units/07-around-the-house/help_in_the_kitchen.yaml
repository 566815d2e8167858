id: help_in_the_kitchen
title: Help in the kitchen
goal: Offer to help with the cooking.
grammar: []
words:
  - id: ranna_kora
    script: রান্না করা
    romanization: ranna kôra
    english: to cook
    partOfSpeech: verb
    forms:
      - { script: রান্না, romanization: ranna, english: cooking }
  - id: shahajjo_kora
    script: সাহায্য করা
    romanization: shahajjo kôra
    english: to help
    partOfSpeech: verb
    forms:
      - { script: সাহায্য, romanization: shahajjo, english: help }
  - id: kata
    script: কাটা
    romanization: kaṭa
    english: to cut
    partOfSpeech: verb
  - id: ana
    script: আনা
    romanization: ana
    english: to bring
    partOfSpeech: verb
  - id: peyaj
    script: পেঁয়াজ
    romanization: pẽyaj
    english: onion
    partOfSpeech: noun
  - id: lobon
    script: লবণ
    romanization: lôbon
    english: salt
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নুন, romanization: nun }
