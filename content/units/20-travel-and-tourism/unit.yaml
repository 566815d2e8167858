id: 20
title: Travel and tourism
shortTitle: Travel
bengaliTitle: { script: ভ্রমণ, romanization: bhromon }
description: Fly in, check in and see the sights.
icon: airplane
isFree: false
lessons:
  - at_the_airport
  - check_in_at_a_hotel
  - see_the_sights
  - hills_or_sea
  - travel_by_river
words:
  - id: ogrohayon
    script: অগ্রহায়ণ
    romanization: ôgrohayon
    english: Ogrohayon (eighth Bengali month)
    partOfSpeech: noun
  - id: poush
    script: পৌষ
    romanization: poush
    english: Poush (ninth Bengali month)
    partOfSpeech: noun
  - id: magh
    script: মাঘ
    romanization: magh
    english: Magh (tenth Bengali month)
    partOfSpeech: noun
  - id: falgun
    script: ফাল্গুন
    romanization: falgun
    english: Falgun (eleventh Bengali month)
    partOfSpeech: noun
  - id: choitro
    script: চৈত্র
    romanization: choitro
    english: Choitro (twelfth Bengali month)
    partOfSpeech: noun
  - id: bhromon
    script: ভ্রমণ
    romanization: bhromon
    english: travel
    partOfSpeech: noun
  - id: dip
    script: দ্বীপ
    romanization: dip
    english: island
    partOfSpeech: noun
  - id: horin
    script: হরিণ
    romanization: horin
    english: deer
    partOfSpeech: noun
  - id: banor
    script: বানর
    romanization: banor
    english: monkey
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: বাঁদর, romanization: bãdor }
