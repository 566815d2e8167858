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
    usageNote: 'Month names are often followed by *mash*, which then takes the ending: *januyari mashe*, “in January.”'
    culturalNote: This is the coldest month, the season of picnics, rice cakes and fresh date-palm molasses.
    examples:
      - script: জানুয়ারি মাসে খুব শীত পড়ে@pôṛe।
        english: It gets very cold in January.
      - script: জানুয়ারিতে নতুন ক্লাস শুরু হবে।
        english: The new class starts in January.
  - id: februyari
    script: ফেব্রুয়ারি
    romanization: februyari
    english: February
    partOfSpeech: noun
    usageNote: It ends in a vowel, so “in February” is *februyarite*. The twenty-first has a special form, *ekushe februyari*.
    culturalNote: February 21 honors those shot in Dhaka in 1952 while demanding official status for Bengali. It is now International Mother Language Day.
    examples:
      - script: ফেব্রুয়ারিতে ঢাকায় থাকব।
        english: I’ll be in Dhaka in February.
      - script: ফেব্রুয়ারি সবচেয়ে ছোট মাস।
        english: February is the shortest month.
  - id: march
    script: মার্চ
    romanization: march
    english: March
    partOfSpeech: noun
    usageNote: 'Tap the *r* clearly, and add *-e* for “in March”: *marche*.'
    culturalNote: Bangladesh marks Independence Day on March 26. Dol, Bengal’s festival of colors, usually falls in this month as well.
    examples:
      - script: মার্চ থেকে@theke গরম শুরু হয়।
        english: The heat begins in March.
      - script: আমার পরীক্ষা মার্চ মাসে।
        english: My exam is in March.
  - id: epril
    script: এপ্রিল
    romanization: epril
    english: April
    partOfSpeech: noun
    usageNote: The first vowel is a short, pure *e*. For a date, say *epriler pãch tarikh*, “the fifth of April.”
    culturalNote: The Bengali year begins in the middle of April, just as the season of sudden evening storms gets going.
    examples:
      - script: এপ্রিলে মাঝে মাঝে ঝড় হয়।
        english: There are sometimes storms in April.
      - script: আজ এপ্রিলের দশ তারিখ।
        english: Today is the tenth of April.
  - id: me
    script: মে
    romanization: me
    english: May
    partOfSpeech: noun
    usageNote: 'The word is so short that people nearly always add *mash*: *me mashe*, “in May.”'
    culturalNote: The birthdays of the poets Tagore and Nazrul both fall in May, and schools and clubs celebrate them with songs and recitation.
    examples:
      - script: মে মাসে ভীষণ গরম।
        english: It’s terribly hot in May.
      - script: মে মাস পর্যন্ত এখানে আছি।
        english: I’m here until May.
  - id: jun
    script: জুন
    romanization: jun
    english: June
    partOfSpeech: noun
    usageNote: “In June” is *june* in two syllables, or *jun mashe*.
    culturalNote: The monsoon normally reaches Bengal in June, while the markets are full of mangoes and jackfruit.
    examples:
      - script: জুন মাসে বর্ষা শুরু হয়।
        english: The monsoon begins in June.
      - script: জুনের আগে ছুটি পাব না।
        english: I won’t get time off before June.
  - id: julai
    script: জুলাই
    romanization: julai
    english: July
    partOfSpeech: noun
    usageNote: Stress the first syllable, unlike in English. *julai mashe* is the easiest way to say “in July.”
    culturalNote: The rains are at their height, and city streets can flood within an hour. Bangladesh also starts its financial year on July 1.
    examples:
      - script: জুলাই মাসে প্রায় রোজ বৃষ্টি হয়।
        english: It rains almost every day in July.
      - script: জুলাই থেকে@theke নতুন চাকরি শুরু।
        english: My new job starts in July.
  - id: agost
    script: আগস্ট
    romanization: agôsṭ
    english: August
    partOfSpeech: noun
    usageNote: It starts with the *a* of “father,” and the *s* stays an *s* instead of turning into *sh*.
    culturalNote: India celebrates Independence Day on August 15. The same date in 1947 is remembered for the partition of Bengal.
    examples:
      - script: আগস্টে দেশে ফিরব।
        english: I’ll go back to my country in August.
      - script: আগস্ট মাসে নদী ভরা@glossary থাকে।
        english: The rivers are full in August.
