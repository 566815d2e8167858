id: decline_politely
title: No, thank you
goal: Turn down an offer without giving offense.
grammar: [laga]
words:
  - id: laga
    script: লাগা
    romanization: laga
    english: to be needed, to feel
    partOfSpeech: verb
    searchTerms: [need, take]
  - id: dorkar
    script: দরকার
    romanization: dôrkar
    english: need
    partOfSpeech: noun
    synonyms: [laga]
  - id: naki
    script: নাকি
    romanization: naki
    english: or (in questions)
    partOfSpeech: conjunction
  - id: kofi
    script: কফি
    romanization: kôfi
    english: coffee
    partOfSpeech: noun
  - id: shotti
    script: সত্যি
    romanization: shotti
    english: really, true
    partOfSpeech: adverb
  - id: beshi
    script: বেশি
    romanization: beshi
    english: too much, more
    partOfSpeech: adjective
    synonyms: [ar, aro, onek]
  - id: koto
    script: কত
    romanization: kôto
    english: how much
    partOfSpeech: adjective
    synonyms: [koy]
