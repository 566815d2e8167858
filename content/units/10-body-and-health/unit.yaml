id: 10
title: Body and health
shortTitle: Health
bengaliTitle: { script: শরীর, romanization: shorir }
description: Say what hurts, see a doctor and buy medicine.
icon: medkit
isFree: false
lessons:
  - say_what_hurts
  - feeling_unwell
  - see_a_doctor
  - at_the_pharmacy
  - get_well_soon
words:
  - id: oushodh
    script: ঔষধ
    romanization: oushôdh
    english: medicine (on signs)
    partOfSpeech: noun
    synonyms: [oshudh]
  - id: angul
    script: আঙুল
    romanization: angul
    english: finger, toe
    partOfSpeech: noun
  - id: kan
    script: কান
    romanization: kan
    english: ear
    partOfSpeech: noun
  - id: nak
    script: নাক
    romanization: nak
    english: nose
    partOfSpeech: noun
  - id: dat
    script: দাঁত
    romanization: dãt
    english: tooth
    partOfSpeech: noun
    searchTerms: [teeth]
  - id: pith
    script: পিঠ
    romanization: piṭh
    english: back (of the body)
    partOfSpeech: noun
  - id: buk
    script: বুক
    romanization: buk
    english: chest
    partOfSpeech: noun
  - id: hatu
    script: হাঁটু
    romanization: hãṭu
    english: knee
    partOfSpeech: noun
