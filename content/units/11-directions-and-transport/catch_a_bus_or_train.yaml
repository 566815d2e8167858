id: catch_a_bus_or_train
title: Catch a bus or train
goal: Buy a ticket and find out when it leaves.
grammar: []
words:
  - id: bas
    script: বাস
    romanization: bas
    english: bus
    partOfSpeech: noun
  - id: tren
    script: ট্রেন
    romanization: ṭren
    english: train
    partOfSpeech: noun
  - id: steshon
    script: স্টেশন
    romanization: sṭeshôn
    english: station
    partOfSpeech: noun
  - id: tikit
    script: টিকিট
    romanization: ṭikiṭ
    english: ticket
    partOfSpeech: noun
  - id: chhara
    script: ছাড়া
    romanization: chhaṛa
    english: to depart, to let go
    partOfSpeech: verb
    searchTerms: [leave, without]
  - id: dhora
    script: ধরা
    romanization: dhôra
    english: to catch, to hold
    partOfSpeech: verb
