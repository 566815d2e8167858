id: 16
title: Making plans and future
shortTitle: Plans
bengaliTitle: { script: পরিকল্পনা, romanization: porikôlpona }
description: Invite friends, fix a day and say what will happen if.
icon: calendar
isFree: false
lessons:
  - pick_a_day
  - invite_a_friend
  - if_it_rains
  - change_of_plan
  - hopes_for_the_future
words:
  - id: januyari
    script: জানুয়ারি
    romanization: januyari
    english: January
    partOfSpeech: noun
  - id: februyari
    script: ফেব্রুয়ারি
    romanization: februyari
    english: February
    partOfSpeech: noun
  - id: march
    script: মার্চ
    romanization: march
    english: March
    partOfSpeech: noun
  - id: epril
    script: এপ্রিল
    romanization: epril
    english: April
    partOfSpeech: noun
  - id: me
    script: মে
    romanization: me
    english: May
    partOfSpeech: noun
  - id: jun
    script: জুন
    romanization: jun
    english: June
    partOfSpeech: noun
  - id: julai
    script: জুলাই
    romanization: julai
    english: July
    partOfSpeech: noun
  - id: agost
    script: আগস্ট
    romanization: agôsṭ
    english: August
    partOfSpeech: noun
