id: 15
title: Restaurant and ordering
shortTitle: Restaurant
bengaliTitle: { script: খাওয়াদাওয়া, romanization: khawadawa }
description: Order a meal, explain your diet and pay the bill.
icon: restaurant
isFree: false
lessons:
  - get_a_table
  - order_a_meal
  - explain_your_diet
  - try_street_food
  - dessert_and_the_bill
words:
  - id: begun
    script: বেগুন
    romanization: begun
    english: eggplant
    partOfSpeech: noun
    searchTerms: [aubergine, brinjal]
  - id: chingri
    script: চিংড়ি
    romanization: chingṛi
    english: shrimp
    partOfSpeech: noun
    searchTerms: [prawn]
  - id: fol
    script: ফল
    romanization: fôl
    english: fruit
    partOfSpeech: noun
  - id: kola
    script: কলা
    romanization: kôla
    english: banana
    partOfSpeech: noun
  - id: kathal
    script: কাঁঠাল
    romanization: kãṭhal
    english: jackfruit
    partOfSpeech: noun
  - id: lebu
    script: লেবু
    romanization: lebu
    english: lime, lemon
    partOfSpeech: noun
  - id: roshun
    script: রসুন
    romanization: roshun
    english: garlic
    partOfSpeech: noun
  - id: khichuri
    script: খিচুড়ি
    romanization: khichuṛi
    english: rice cooked with lentils
    partOfSpeech: noun
    searchTerms: [khichdi]
