id: talk_about_your_week
title: Your week
goal: Say what you do on your days off.
grammar: []
tip:
  title: Say when and how often before the verb.
  text: 'A weekday needs no word for “on”: *shukrobar ashun*, “come on Friday.” Words of frequency usually follow the subject, with the verb in the simple present: *ami majhe majhe machh khai*, “I sometimes eat fish.” For “days a week,” the week comes first: *shôptahe pãch din*.'
words:
  - id: din
    script: দিন
    romanization: din
    english: day
    partOfSpeech: noun
    usageNote: 'Count days with no classifier: *tin din*. It sounds exactly like *din*, “please give,” so let the sentence tell you which is meant.'
    culturalNote: '*êk din ashun*, “come over one day,” is a warm but open invitation. It becomes a plan once a day is named.'
    examples:
      - script: আমি এখানে তিন দিন@din থাকব।
        english: I’ll stay here for three days.
      - id: talk_about_your_week_day_off_what
        script: ছুটির দিনে@din কী করেন?
        english: What do you do on your days off? (polite)
  - id: shoptaho
    script: সপ্তাহ
    romanization: shôptaho
    english: week
    partOfSpeech: noun
    usageNote: '*shôptahe* means “per week,” and *ei shôptahe* is “this week.”'
    culturalNote: The working week usually starts on Sunday in Bangladesh and on Monday in West Bengal, so check before planning a weekend across the border.
    examples:
      - id: talk_about_your_week_busy_week
        script: এই সপ্তাহে আমি খুব ব্যস্ত।
        english: I’m very busy this week.
      - id: talk_about_your_week_five_days
        script: আমি সপ্তাহে পাঁচ দিন@din কাজ করি।
        english: I work five days a week.
  - id: chhuti
    script: ছুটি
    romanization: chhuṭi
    english: day off, vacation
    partOfSpeech: noun
    searchTerms: [holiday]
    usageNote: It covers a day off, a vacation and the end of the school or working day. To take leave is *chhuṭi newa*.
    culturalNote: The year’s big breaks are the two Eids in Bangladesh and Durga Puja in West Bengal, though each is a public holiday on both sides.
    examples:
      - script: কাল আমার ছুটি।
        english: I have tomorrow off.
      - script: আমি এক সপ্তাহ ছুটি নেব।
        english: I’ll take a week off.
  - id: shukrobar
    script: শুক্রবার
    romanization: shukrobar
    english: Friday
    partOfSpeech: noun
    usageNote: Every weekday ends in *-bar*. For “on Friday,” say either *shukrobar* or *shukrobare*.
    culturalNote: Friday is the main day off in Bangladesh. Muslims on both sides of the border gather for the midday *jumma* prayer, often followed by a family lunch.
    examples:
      - id: talk_about_your_week_friday_closed
        script: শুক্রবার অফিস নেই।
        english: There’s no work on Friday.
      - script: শুক্রবার দুপুরে আমাদের বাড়িতে আসুন।
        english: Come to our place on Friday at midday.
  - id: robibar
    script: রবিবার
    romanization: robibar
    english: Sunday
    partOfSpeech: noun
    usageNote: In quick speech it often shrinks to *robbar*. The first part, *robi*, means “sun,” just as in English.
    culturalNote: In West Bengal, Sunday means a slow morning and, in many homes, goat curry for lunch. In Bangladesh it is the first day back at work.
    examples:
      - script: আজ কি রবিবার?
        english: Is it Sunday today?
      - script: রবিবার সকালে দেখা হবে।
        english: See you on Sunday morning.
  - id: majhe_majhe
    script: মাঝে মাঝে
    romanization: majhe majhe
    english: sometimes
    partOfSpeech: adverb
    usageNote: Say both halves, since a single *majhe* means “in the middle.”
    culturalNote: '*majhe majhe ashben*, “drop by now and then,” is a kind thing to tell a departing guest.'
    examples:
      - id: talk_about_your_week_sometimes_coffee
        script: আমি মাঝে মাঝে কফি খাই।
        english: I sometimes drink coffee.
      - script: মাঝে মাঝে ফিরতে দেরি হয়।
        english: Sometimes I get back late.
  - id: shobshomoy
    script: সবসময়
    romanization: shôbshômoy
    english: always
    partOfSpeech: adverb
    usageNote: It is *shôb* plus *shômoy*, “all the time.” *shôbshômoy na* means “not always.”
    culturalNote: This is the everyday word, heard in praise and nagging alike. Its formal twin, *shôrboda*, belongs to books and notices.
    examples:
      - id: talk_about_your_week_always_late
        script: তানভীর সবসময় দেরি করে@kôre।
        english: Tanvir is always late.
      - script: আমার ব্যাগে সবসময় বই থাকে।
        english: There’s always a book in my bag.
exercises:
  - { type: multipleChoice, word: chhuti, distractors: [shoptaho, din, ofish] }
  - { type: listening, word: shukrobar, distractors: [robibar, shoptaho, shokal] }
  - { type: flashcard, word: majhe_majhe }
  - { type: matching, words: [din, shoptaho, robibar, shobshomoy, shukrobar] }
  - type: multipleChoice
    sentence: talk_about_your_week_always_late
    words: [shobshomoy]
    distractors:
      - script: তানভীর মাঝে মাঝে দেরি করে@kôre।
        english: Tanvir is sometimes late.
      - script: তানভীর সবসময় কাজ করে@kôre।
        english: Tanvir is always working.
      - script: তানভীর আজ দেরি করছে।
        english: Tanvir is running late today.
  - type: listening
    sentence: talk_about_your_week_five_days
    words: [shoptaho, din]
    distractors:
      - script: আমি সপ্তাহে ছয় দিন@din কাজ করি।
        english: I work six days a week.
      - script: আমি দিনে@din পাঁচ ঘণ্টা কাজ করি।
        english: I work five hours a day.
      - talk_about_your_week_busy_week
  - type: fillBlank
    sentence: talk_about_your_week_day_off_what
    words: [chhuti]
    gap: ছুটির
    distractors: [ছুটিতে, ছুটিটা]
  - type: fillBlank
    sentence:
      script: রবিবার আমরা বাড়িতে থাকি।
      english: On Sundays we stay home.
    words: [robibar]
    gap: থাকি
    distractors: [থাকেন, থাকে]
  - type: sentenceBuilding
    sentence: talk_about_your_week_sometimes_coffee
    words: [majhe_majhe]
    placedTileCount: 2
    spareTiles: [খান, সবসময়]
  - type: dialogue
    setting: Chatting with a colleague at the end of the day
    turns:
      - speaker: colleague
        script: এই সপ্তাহে আপনার ছুটি কবে?
        english: Which days are you off this week?
      - intent: Say Friday and Sunday
        word: shukrobar
        sentence:
          script: শুক্রবার আর রবিবার।
          english: Friday and Sunday.
        distractors:
          - script: শুধু রবিবার সকালে।
            english: Only on Sunday morning.
      - speaker: colleague
        script: বাহ, দুই দিন@din! ছুটির দিনে@din কী করেন?
        english: Nice, two days! What do you do on your days off?
      - intent: Say you sometimes go to a friend’s house
        word: majhe_majhe
        sentence:
          script: মাঝে মাঝে বন্ধুর বাড়ি@bari যাই।
          english: I sometimes go to a friend’s house.
        distractors:
          - script: সবসময় বন্ধুর বাড়ি@bari যাই।
            english: I always go to a friend’s house.
          - script: মাঝে মাঝে বন্ধুরা বাড়িতে আসে।
            english: Friends sometimes come to my house.
      - speaker: colleague
        script: আমিও সবসময় ভাবি@bhaba কোথাও যাব। তারপর সারাদিন <ঘুমাই|ঘুমোই>!
        english: I always think I’ll go somewhere too. Then I sleep all day!
