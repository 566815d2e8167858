id: try_street_food
title: Try street food
goal: Order snacks at a stall.
grammar: [distributive]
words:
  - id: fuchka
    script: ফুচকা
    romanization: fuchka
    english: fuchka (filled crisp shells)
    partOfSpeech: noun
    searchTerms: [panipuri, puchka]
  - id: shingara
    script: শিঙাড়া
    romanization: shingaṛa
    english: samosa
    partOfSpeech: noun
  - id: muri
    script: মুড়ি
    romanization: muṛi
    english: puffed rice
    partOfSpeech: noun
  - id: bhaja
    script: ভাজা
    romanization: bhaja
    english: to fry
    partOfSpeech: verb
    searchTerms: [fried]
  - id: banano
    script: বানানো
    romanization: banano
    english: to make
    partOfSpeech: verb
    synonyms: [kora]
  - id: shad
    script: স্বাদ
    romanization: shad
    english: taste
    partOfSpeech: noun
    searchTerms: [flavor]
