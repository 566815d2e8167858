id: ask_for_a_drink
title: Ask for a drink
goal: Ask a host for something to drink.
grammar: [polite_request, objective]
words:
  - id: dewa
    script: দেওয়া
    romanization: dewa
    english: to give
    partOfSpeech: verb
  - id: ek
    script: এক
    romanization: êk
    english: one
    partOfSpeech: number
    searchTerms: ['1', ১]
    forms:
      - { script: একটা, romanization: êkṭa, english: 'one, a (thing)' }
      - { script: একজন, romanization: êkjôn, english: 'one, a (person)', grammar: classifier }
  - id: kap
    script: কাপ
    romanization: kap
    english: cup
    partOfSpeech: noun
  - id: chini
    script: চিনি
    romanization: chini
    english: sugar
    partOfSpeech: noun
  - id: dudh
    script: দুধ
    romanization: dudh
    english: milk
    partOfSpeech: noun
  - id: thanda
    script: ঠান্ডা
    romanization: ṭhanḍa
    english: cold
    partOfSpeech: adjective
    searchTerms: [cool]
  - id: jonno
    script: জন্য
    romanization: jonno
    english: for
    partOfSpeech: postposition
