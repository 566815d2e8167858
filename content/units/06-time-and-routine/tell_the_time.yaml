id: tell_the_time
title: Tell the time
goal: Ask and tell the time on the hour.
grammar: [clock_time]
words:
  - id: baja
    script: বাজা
    romanization: baja
    english: to ring, to strike (the hour)
    partOfSpeech: verb
    searchTerms: [o’clock]
  - id: chhoy
    script: ছয়
    romanization: chhôy
    english: six
    partOfSpeech: number
    searchTerms: ['6', ৬]
    forms:
      - { script: ছটা, romanization: chhôṭa, english: 'six (things), six o’clock' }
      - { script: ছটায়, romanization: chhôṭay, english: at six o’clock }
  - id: shat_seven
    script: সাত
    romanization: shat
    english: seven
    partOfSpeech: number
    searchTerms: ['7', ৭]
  - id: at
    script: আট
    romanization: aṭ
    english: eight
    partOfSpeech: number
    searchTerms: ['8', ৮]
  - id: noy_nine
    script: নয়
    romanization: nôy
    english: nine
    partOfSpeech: number
    searchTerms: ['9', ৯]
    forms:
      - { script: নটা, romanization: nôṭa, english: 'nine (things), nine o’clock' }
      - { script: নটায়, romanization: nôṭay, english: at nine o’clock }
  - id: dosh_ten
    script: দশ
    romanization: dôsh
    english: ten
    partOfSpeech: number
    searchTerms: ['10', ১০]
  - id: share
    script: সাড়ে
    romanization: shaṛe
    english: half past, plus a half
    partOfSpeech: adjective
