id: find_a_landmark
title: Is it near here?
goal: Find a place by its landmarks.
grammar: []
words:
  - id: shamne
    script: সামনে
    romanization: shamne
    english: in front, ahead
    partOfSpeech: postposition
    forms:
      - { script: সামনের, romanization: shamner, english: 'next, the one ahead' }
      - { script: সামনেই, romanization: shamnei, english: just ahead }
  - id: pechhone
    script: পেছনে
    romanization: pechhone
    english: behind
    partOfSpeech: postposition
    forms:
      - { script: পেছনের, romanization: pechhoner, english: the one behind }
  - id: mor
    script: মোড়
    romanization: moṛ
    english: intersection, corner
    partOfSpeech: noun
  - id: moshjid
    script: মসজিদ
    romanization: moshjid
    english: mosque
    partOfSpeech: noun
  - id: mondir
    script: মন্দির
    romanization: mondir
    english: temple
    partOfSpeech: noun
  - id: thikana
    script: ঠিকানা
    romanization: ṭhikana
    english: address
    partOfSpeech: noun
