id: at_the_airport
title: At the airport
goal: Answer questions on arrival.
grammar: []
words:
  - id: eyarport
    script: এয়ারপোর্ট
    romanization: eyarporṭ
    english: airport
    partOfSpeech: noun
  - id: pasport
    script: পাসপোর্ট
    romanization: pasporṭ
    english: passport
    partOfSpeech: noun
  - id: bhisa
    script: ভিসা
    romanization: bhisa
    english: visa
    partOfSpeech: noun
  - id: plen
    script: প্লেন
    romanization: plen
    english: airplane
    partOfSpeech: noun
    searchTerms: [plane, flight]
  - id: bideshi
    script: বিদেশি
    romanization: bideshi
    english: foreigner, foreign
    partOfSpeech: noun
  - id: malpotro
    script: মালপত্র
    romanization: malpôtro
    english: luggage
    partOfSpeech: noun
    searchTerms: [baggage]
