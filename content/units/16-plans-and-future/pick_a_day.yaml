id: pick_a_day
title: Pick a day
goal: Agree on a day to meet.
grammar: []
tip:
  title: Days need no “on.”
  text: 'Put the day before the verb, with no word for “on”: *shonibar ashben?* is “will you come on Saturday?” A date does take the ending *-e*, as in *dôsh tarikhe*, “on the tenth.” Go from large to small: day, part of the day, then the hour.'
words:
  - id: shonibar
    script: শনিবার
    romanization: shonibar
    english: Saturday
    partOfSpeech: noun
    usageNote: 'Like every weekday it ends in *-bar*, which is dropped when days are paired: *shoni-robi* is “Saturday and Sunday.”'
    culturalNote: The day is named after Shoni, the planet Saturn. It is the second day of the weekend in Bangladesh, while in West Bengal many people work at least half of it.
    examples:
      - script: শনিবার আপনার সময় হবে?
        english: Will you (polite) have time on Saturday?
      - script: গত শনিবার বাড়িতে ছিলাম না।
        english: I wasn’t home last Saturday.
  - id: monggolbar
    script: মঙ্গলবার
    romanization: monggolbar
    english: Tuesday
    partOfSpeech: noun
    usageNote: Sound a hard *g* after the *ng*, as in “finger.” For “by Tuesday,” say *monggolbarer moddhe*.
    culturalNote: '*monggol* is the planet Mars and also means “well-being.” Some Hindu households eat only vegetarian food on Tuesdays, so ask before bringing fish.'
    examples:
      - id: pick_a_day_monggolbar_1
        script: মঙ্গলবার দোকান বন্ধ থাকে।
        english: The shop is closed on Tuesdays.
      - script: মঙ্গলবারের মধ্যে জানাব।
        english: I’ll let you know by Tuesday.
  - id: budhbar
    script: বুধবার
    romanization: budhbar
    english: Wednesday
    partOfSpeech: noun
    usageNote: 'Add the part of the day right after it: *budhbar bikele* is “on Wednesday afternoon.”'
    culturalNote: Wednesday belongs to *budh*, Mercury. At Santiniketan, where Tagore founded his school, it is the traditional day of the weekly prayer service.
    examples:
      - script: বুধবার বিকেলে আসুন।
        english: Please come on Wednesday afternoon.
      - script: আজ বুধবার নাকি বৃহস্পতিবার?
        english: Is today Wednesday or Thursday?
  - id: agami
    script: আগামী
    romanization: agami
    english: next, coming
    partOfSpeech: adjective
    forms:
      - { script: আগামীকাল, romanization: agamikal, english: tomorrow }
    usageNote: It goes before a day, week, month or year and is the opposite of *gôto*. Use *agamikal* when plain *kal* could be taken for “yesterday.”
    culturalNote: 'This is the word of invitation cards and announcements, and common in speech too. Among friends you will often hear *shamner* instead: *shamner mashe*, “next month.”'
    examples:
      - script: আগামী সপ্তাহে আমার ছুটি।
        english: I’m off next week.
      - script: আগামী মাসে কলকাতা যাচ্ছি।
        english: I’m going to Kolkata next month.
  - id: dekha_kora
    script: দেখা করা
    romanization: dêkha kôra
    english: to meet
    partOfSpeech: verb
    usageNote: You meet “with” someone, so use the possessive and *shathe* or *shôngge*. This is meeting on purpose; running into someone is *dêkha hôwa*.
    culturalNote: After a long time away you are expected to call on the family’s elders in person. Even ten minutes counts, though you will rarely get away without tea.
    examples:
      - script: আমরা কোথায় দেখা করব?
        english: Where shall we meet?
      - script: আপনার <সাথে|সঙ্গে> দেখা করতে এসেছি।
        english: I’ve come to see you (polite).
  - id: tarikh
    script: তারিখ
    romanization: tarikh
    english: date
    partOfSpeech: noun
    usageNote: 'Put a plain number before it: *pãch tarikh* is “the fifth.” Ask for the date with *kôto*, “how much.”'
    culturalNote: Dates are written day first, so 5/3 is March 5. Newspapers print the Bengali calendar date beside the Western one.
    examples:
      - id: pick_a_day_tarikh_1
        script: আজ কত তারিখ?
        english: What’s the date today?
      - id: pick_a_day_tarikh_2
        script: আমি দশ তারিখে ফিরব।
        english: I’ll be back on the tenth.
exercises:
  - { type: flashcard, word: shonibar }
  - { type: listening, word: budhbar, distractors: [shonibar, monggolbar, shombar] }
  - { type: matching, words: [shonibar, monggolbar, budhbar, robibar, tarikh] }
  - { type: multipleChoice, word: agami, optionLanguage: bengali, distractors: [goto, prothom, onno] }
  - type: listening
    sentence: pick_a_day_monggolbar_1
    words: [monggolbar]
    distractors:
      - script: মঙ্গলবার অফিস বন্ধ থাকে।
        english: The office is closed on Tuesdays.
      - script: শনিবার দোকান বন্ধ থাকে।
        english: The shop is closed on Saturdays.
      - script: বুধবার বাজারে ভিড় থাকে।
        english: The market is crowded on Wednesdays.
  - type: fillBlank
    sentence: pick_a_day_tarikh_1
    words: [tarikh]
    gap: কত
    distractors: [কখন, কোথায়, কেন]
  - type: fillBlank
    sentence:
      script: আগামী সপ্তাহে আমি ঢাকা যাব।
      english: I’ll go to Dhaka next week.
    words: [agami]
    gap: যাব
    distractors: [গেলাম, যাবেন, গিয়েছি]
  - type: sentenceBuilding
    sentence:
      script: আমি আপনার <সাথে|সঙ্গে> দেখা করতে চাই।
      english: I want to meet with you (polite).
    words: [dekha_kora]
    placedTileCount: 2
    spareTiles: [চান, করব]
  - type: multipleChoice
    sentence: pick_a_day_tarikh_2
    words: [tarikh]
    optionLanguage: bengali
    distractors:
      - script: আমি দশটায় ফিরব।
        english: I’ll be back at ten.
      - script: আমি দশ দিন@din থাকব।
        english: I’ll stay ten days.
      - script: আমি আট তারিখে ফিরব।
        english: I’ll be back on the eighth.
  - type: dialogue
    setting: On the phone with Rina, calendars open
    turns:
      - speaker: rina
        script: অনেক দিন@din দেখা হয় না! মঙ্গলবার সময় হবে?
        english: It’s been ages! Do you have time on Tuesday?
      - intent: Say you have work on Tuesday and offer Saturday
        word: shonibar
        script: মঙ্গলবার কাজ আছে। শনিবার পারবে?
        english: I have work on Tuesday. Can you (familiar) do Saturday?
        distractors:
          - script: শনিবার কাজ আছে। মঙ্গলবার পারবে?
            english: I have work on Saturday. Can you (familiar) do Tuesday?
          - script: মঙ্গলবার ছুটি আছে। সকালে পারবে?
            english: I’m off on Tuesday. Can you (familiar) do the morning?
      - speaker: rina
        script: পারব। বিকেল পাঁচটায়?
        english: I can. Five in the afternoon?
      - intent: Agree and ask where to meet
        word: dekha_kora
        script: ঠিক আছে। কোথায় দেখা করব?
        english: All right. Where shall we meet?
        distractors:
          - script: ঠিক আছে। কবে দেখা করব?
            english: All right. What day shall we meet?
      - speaker: rina
        script: নতুন কফির দোকানে। তানভীরকে চারটায় বলব, তাহলে ও পাঁচটায় আসবে!
        english: At the new coffee shop. I’ll tell Tanvir four, and then he’ll come at five!
