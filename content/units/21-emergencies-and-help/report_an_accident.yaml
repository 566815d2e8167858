id: report_an_accident
title: There’s been an accident
goal: Say who is hurt and get them to a hospital.
grammar: []
words:
  - id: durghotona
    script: দুর্ঘটনা
    romanization: durghôṭona
    english: accident
    partOfSpeech: noun
  - id: hashpatal
    script: হাসপাতাল
    romanization: hashpatal
    english: hospital
    partOfSpeech: noun
  - id: embulens
    script: অ্যাম্বুলেন্স
    romanization: êmbulens
    english: ambulance
    partOfSpeech: noun
  - id: bhanga
    script: ভাঙা
    romanization: bhanga
    english: to break
    partOfSpeech: verb
  - id: oggan
    script: অজ্ঞান
    romanization: ôggan
    english: unconscious
    partOfSpeech: adjective
  - id: shash
    script: শ্বাস
    romanization: shash
    english: breath
    partOfSpeech: noun
  - id: ekkhuni
    script: এক্ষুনি
    romanization: ekkhuni
    english: immediately
    partOfSpeech: adverb
    synonyms: [ekhon, ebar, taratari, jore]
