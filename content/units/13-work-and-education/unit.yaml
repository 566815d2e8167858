id: 13
title: Work and education
shortTitle: Work and study
bengaliTitle: { script: পড়াশোনা, romanization: pôṛashona }
description: Talk about your job, your studies and your day at work.
icon: school
isFree: false
lessons:
  - what_do_you_do
  - school_and_college
  - in_bengali_class
  - a_day_at_the_office
  - meet_a_deadline
words:
  - id: beton
    script: বেতন
    romanization: beton
    english: salary
    partOfSpeech: noun
  - id: khata
    script: খাতা
    romanization: khata
    english: notebook
    partOfSpeech: noun
  - id: kolej
    script: কলেজ
    romanization: kôlej
    english: college
    partOfSpeech: noun
  - id: biggan
    script: বিজ্ঞান
    romanization: biggan
    english: science
    partOfSpeech: noun
  - id: ongko
    script: অঙ্ক
    romanization: ôngko
    english: math
    partOfSpeech: noun
    searchTerms: [maths, arithmetic]
  - id: krishok
    script: কৃষক
    romanization: krishôk
    english: farmer
    partOfSpeech: noun
  - id: okkhor
    script: অক্ষর
    romanization: ôkkhor
    english: letter (of the alphabet)
    partOfSpeech: noun
