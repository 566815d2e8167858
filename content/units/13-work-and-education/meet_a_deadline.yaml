id: meet_a_deadline
title: Meet a deadline
goal: Say what you can finish and by when.
grammar: []
tip:
  title: One word means both “by” and “within.”
  text: 'Put a day, an hour or a length of time in the possessive and add *moddhe*: *shombarer moddhe* is “by Monday,” and *dui diner moddhe* is “within two days.” Do not confuse it with *porjonto*, “until.” Follow it with *-te hôbe* for what must be done, or *-te parbo* for what you can do.'
words:
  - id: moddhe
    script: মধ্যে
    romanization: moddhe
    english: within, among
    partOfSpeech: postposition
    synonyms: [bhetore]
    searchTerms: [between]
    usageNote: The word before it takes the possessive. After a time it means “by” or “within,” and after a group it means “among.”
    culturalNote: '*pãch miniṭer moddhe ashchhi*, “I’ll be there within five minutes,” is more a reassurance than a measurement, especially in city traffic.'
    examples:
      - id: meet_a_deadline_moddhe_1
        script: সোমবারের মধ্যে কাজটা শেষ করব।
        english: I’ll finish the work by Monday.
      - script: এই দুটোর মধ্যে কোনটা ভালো?
        english: Which of these two is better?
  - id: joma_dewa
    script: জমা দেওয়া
    romanization: jôma dewa
    english: to hand in
    partOfSpeech: verb
    searchTerms: [submit]
    usageNote: Only *dewa* changes. The same verb serves for homework, applications and money paid into a bank.
    culturalNote: At many temples, shrines and museums you hand in your shoes or bag at a counter and get a token to claim them.
    examples:
      - id: meet_a_deadline_joma_dewa_1
        script: কাগজগুলো কাল জমা দিতে হবে।
        english: The papers have to be handed in tomorrow.
      - script: আমি ব্যাংকে টাকা জমা দিয়েছি।
        english: I’ve deposited the money at the bank.
  - id: shombhob
    script: সম্ভব
    romanization: shômbhôb
    english: possible
    partOfSpeech: adjective
    usageNote: 'Put a verbal noun before it: *jawa shômbhôb*, it is possible to go. “Impossible” is *ôshômbhôb*.'
    culturalNote: A flat *shômbhôb na* sounds final. To a boss or an elder, people tend to say *cheshṭa korbo*, “I’ll try,” even when the chances are slim.
    examples:
      - id: meet_a_deadline_shombhob_1
        script: আজ শেষ করা সম্ভব না।
        english: It isn’t possible to finish today.
      - script: এটা কীভাবে সম্ভব?
        english: How is that possible?
  - id: chap
    script: চাপ
    romanization: chap
    english: pressure
    partOfSpeech: noun
    searchTerms: [stress]
    usageNote: '*kajer chap* is a heavy workload. *chap dewa* is to press a button or to put pressure on a person.'
    culturalNote: Young people, especially in Kolkata, say *chap nei* for “no worries.” Keep it for friends.
    examples:
      - id: meet_a_deadline_chap_1
        script: অফিসে এখন খুব কাজের চাপ।
        english: There’s a lot of work pressure at the office now.
      - script: এখানে চাপ দিন@dewa।
        english: Please press here.
  - id: oboshshoi
    script: অবশ্যই
    romanization: ôboshshoi
    english: certainly
    partOfSpeech: adverb
    synonyms: [to]
    searchTerms: [of course]
    usageNote: Alone it means “of course.” Before a future verb it makes a firm promise or a firm request.
    culturalNote: Invitations often end with *ôboshshoi ashben*, “do be sure to come.” Some insistence shows that the invitation is meant.
    examples:
      - script: আমি অবশ্যই আসব।
        english: I’ll certainly come.
      - script: অবশ্যই, ভেতরে আসুন।
        english: Of course, please come in.
  - id: ser
    script: স্যার
    romanization: sêr
    english: sir
    partOfSpeech: noun
    usageNote: Use it alone or after a first name, as in *korim sêr*, and always with *apni* verbs. For a woman, say *mêḍam*.
    culturalNote: Male teachers and bosses are *sêr* even in their absence, so *sêr ḍakchhen* means “the boss is asking for you.”
    examples:
      - id: meet_a_deadline_ser_1
        script: স্যার, আসতে পারি?
        english: May I come in, sir?
      - script: স্যার আপনাকে ডাকছেন।
        english: The boss is asking for you. (polite)
exercises:
  - type: flashcard
    word: joma_dewa
  - type: multipleChoice
    word: shombhob
    distractors: [joruri, kothin, shohoj]
  - type: listening
    word: oboshshoi
    distractors: [hothat, abar, taratari]
  - type: matching
    words: [chap, ser, moddhe, shombhob, joma_dewa]
  - type: multipleChoice
    sentence: meet_a_deadline_chap_1
    words: [chap]
    distractors:
      - script: অফিসে এখন কোনো কাজ নেই।
        english: There’s no work at the office now.
      - script: অফিসে এখন জরুরি মিটিং চলছে।
        english: An urgent meeting is going on at the office now.
      - script: রাস্তায় এখন খুব ভিড়।
        english: The streets are very crowded now.
  - type: fillBlank
    sentence: meet_a_deadline_moddhe_1
    words: [moddhe]
    gap: সোমবারের
    distractors: [সোমবার, সোমবারে]
  - type: listening
    sentence: meet_a_deadline_ser_1
    words: [ser]
    distractors:
      - script: স্যার, বসতে পারি?
        english: May I sit down, sir?
      - script: স্যার কখন আসবেন?
        english: When will the boss come?
      - script: স্যার, একটু শুনবেন?
        english: Sir, do you have a moment?
  - type: fillBlank
    sentence: meet_a_deadline_joma_dewa_1
    words: [joma_dewa]
    gap: দিতে
    distractors: [দেব, দিচ্ছি]
  - type: sentenceBuilding
    sentence: meet_a_deadline_shombhob_1
    words: [shombhob]
    placedTileCount: 1
    spareTiles: [মধ্যে]
  - type: dialogue
    setting: Late afternoon at the office
    turns:
      - speaker: colleague
        script: স্যার জিজ্ঞেস করছেন, কাজটা আজ জমা দিতে পারবেন?
        english: The boss is asking whether you can hand in the work today.
      - intent: Say that today is impossible because of your workload
        word: shombhob
        sentence:
          script: আজ সম্ভব না, খুব কাজের চাপ।
          english: It isn’t possible today; I’m swamped with work.
        distractors:
          - script: আজই সম্ভব, কোনো চাপ নেই।
            english: It’s possible today; there’s no pressure.
      - speaker: colleague
        script: তাহলে বৃহস্পতিবারের মধ্যে?
        english: By Thursday, then?
      - intent: Promise to hand it in before then
        word: oboshshoi
        sentence:
          script: অবশ্যই, তার আগেই জমা দেব।
          english: Certainly, I’ll hand it in before then.
        distractors:
          - script: দুঃখিত, তার পরে@pore জমা দেব।
            english: Sorry, I’ll hand it in after that.
          - script: আমি তো আগেই জমা দিয়েছি।
            english: But I’ve already handed it in.
      - speaker: colleague
        script: খুব ভালো। চলুন, তাহলে আগে এক কাপ চা খাই।
        english: Great. Come on, then, let’s have a cup of tea first.
