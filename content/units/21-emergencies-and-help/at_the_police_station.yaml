id: at_the_police_station
title: At the police station
goal: Report a theft.
grammar: []
words:
  - id: thana
    script: থানা
    romanization: thana
    english: police station
    partOfSpeech: noun
  - id: churi
    script: চুরি
    romanization: churi
    english: theft
    partOfSpeech: noun
    searchTerms: [steal, stolen]
  - id: chor
    script: চোর
    romanization: chor
    english: thief
    partOfSpeech: noun
  - id: palano
    script: পালানো
    romanization: palano
    english: to run away
    partOfSpeech: verb
    searchTerms: [escape]
  - id: obhijog
    script: অভিযোগ
    romanization: obhijog
    english: complaint
    partOfSpeech: noun
  - id: dutabash
    script: দূতাবাস
    romanization: dutabash
    english: embassy
    partOfSpeech: noun
