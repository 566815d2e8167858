id: 19
title: Celebrations and culture
shortTitle: Celebrations
bengaliTitle: { script: উৎসব, romanization: utshôb }
description: Join in at Eid, Puja, New Year and a wedding.
icon: sparkles
isFree: false
lessons:
  - celebrate_eid
  - celebrate_puja
  - bengali_new_year
  - go_to_a_wedding
  - wish_a_happy_birthday
words:
  - id: joishtho
    script: জ্যৈষ্ঠ
    romanization: joishṭho
    english: Joishtho (second Bengali month)
    partOfSpeech: noun
  - id: ashar
    script: আষাঢ়
    romanization: ashaṛ
    english: Asharh (third Bengali month)
    partOfSpeech: noun
  - id: srabon
    script: শ্রাবণ
    romanization: srabon
    english: Srabon (fourth Bengali month)
    partOfSpeech: noun
  - id: bhadro
    script: ভাদ্র
    romanization: bhadro
    english: Bhadro (fifth Bengali month)
    partOfSpeech: noun
  - id: ashshin
    script: আশ্বিন
    romanization: ashshin
    english: Ashshin (sixth Bengali month)
    partOfSpeech: noun
  - id: kartik
    script: কার্তিক
    romanization: kartik
    english: Kartik (seventh Bengali month)
    partOfSpeech: noun
  - id: dhol
    script: ঢোল
    romanization: ḍhol
    english: two-headed folk drum
    partOfSpeech: noun
    synonyms: [dhak]
  - id: pitha
    script: পিঠা
    romanization: piṭha
    english: rice cake
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: পিঠে, romanization: piṭhe }
  - id: shongskriti
    script: সংস্কৃতি
    romanization: shôngskriti
    english: culture
    partOfSpeech: noun
