id: catch_a_bus_or_train
title: Catch a bus or train
goal: Buy a ticket and find out when it leaves.
grammar: []
tip:
  title: Trains “let go,” and you “catch” them.
  text: 'A bus or train departs with *chhaṛa*: *ṭren kôkhon chhaṛbe?*, “when will the train leave?” You catch it with *dhôra*, as in *bas dhorte hôbe*. Its destination goes in the possessive, so *sileṭer ṭren* is the train to Sylhet.'
words:
  - id: bas
    script: বাস
    romanization: bas
    english: bus
    partOfSpeech: noun
    usageNote: Say it with a plain s, since *bash* is a different word. “By bus” and “on the bus” are both *base*.
    culturalNote: On city buses the conductor leans out of the door calling the stops, and comes around for your fare once you are aboard.
    examples:
      - script: এই বাস কি নিউ মার্কেট যাবে?
        english: Does this bus go to New Market?
      - script: বাসে উঠে ভাড়া দেবেন।
        english: Pay the fare after you get on the bus.
  - id: tren
    script: ট্রেন
    romanization: ṭren
    english: train
    partOfSpeech: noun
    usageNote: Getting on is *ṭrene oṭha*, and getting off is *ṭren theke nama*. The night train is the *rater ṭren*.
    culturalNote: Vendors walk the aisles with tea and spiced puffed rice, and strangers in a compartment rarely stay strangers for long.
    examples:
      - script: আমরা রাতের ট্রেনে যাব।
        english: We’ll take the night train.
      - script: ট্রেন এখনো আসেনি।
        english: The train hasn’t come yet.
  - id: steshon
    script: স্টেশন
    romanization: sṭeshôn
    english: station
    partOfSpeech: noun
    usageNote: By itself it means a railway station. Many speakers ease into it with a short vowel before the s.
    culturalNote: 'Tell a driver the station’s own name: Kamalapur in Dhaka, and Howrah or Sealdah for Kolkata. Relatives often come along to see you off.'
    examples:
      - script: স্টেশন এখান থেকে@theke কত দূর?
        english: How far is the station from here?
      - script: পরের স্টেশনে নামব।
        english: I’ll get off at the next station.
  - id: tikit
    script: টিকিট
    romanization: ṭikiṭ
    english: ticket
    partOfSpeech: noun
    usageNote: 'You “cut” a ticket when you buy one: *ṭikiṭ kaṭa*. In Bangladesh you will also hear *ṭikeṭ*.'
    culturalNote: Before Eid and Durga Puja, long-distance train tickets can sell out within minutes of going on sale.
    examples:
      - id: catch_a_bus_or_train_where_to_buy_ticket
        script: টিকিট কোথায় কাটব?
        english: Where do I buy a ticket?
      - script: সিলেটের দুটো টিকিট দিন@dewa।
        english: Two tickets to Sylhet, please.
  - id: chhara
    script: ছাড়া
    romanization: chhaṛa
    english: to depart, to let go
    partOfSpeech: verb
    searchTerms: [leave, without]
    usageNote: 'Vehicles depart with it, and people let go of or give up things. After a noun, the same form means “without”: *chini chhaṛa*.'
    culturalNote: Local buses often leave when they are full, whatever the clock says. Ask when, and the hopeful answer is *êkhoni chhaṛbe*, “it’s leaving right now.”
    examples:
      - script: বাস কখন ছাড়বে?
        english: When will the bus leave?
      - script: আমার হাত ছেড়ো না।
        english: Don’t let go of my hand.
  - id: dhora
    script: ধরা
    romanization: dhôra
    english: to catch, to hold
    partOfSpeech: verb
    usageNote: It covers holding a bag, catching a train or a fish, and answering the phone.
    culturalNote: On a crowded bus, a seated stranger may offer to hold your bag on their lap. It is a common courtesy to those standing.
    examples:
      - script: সকালের ট্রেন ধরতে হবে।
        english: I have to catch the morning train.
      - script: ব্যাগটা একটু ধরবেন?
        english: Could you hold the bag for a moment?
exercises:
  - { type: flashcard, word: chhara }
  - { type: matching, words: [chhara, dhora, otha, nama, steshon] }
  - { type: multipleChoice, word: dhora, optionLanguage: bengali, distractors: [chhara, nama, thama] }
  - type: listening
    sentence: catch_a_bus_or_train_where_to_buy_ticket
    words: [tikit]
    distractors:
      - script: টিকিট কখন কাটব?
        english: When do I buy a ticket?
      - script: টিকিট কোথায় দেখাব?
        english: Where do I show my ticket?
      - script: টিকিটের দাম কত?
        english: How much is a ticket?
  - type: listening
    sentence:
      script: ট্রেন সাড়ে আটটায় ছাড়বে।
      english: The train leaves at half past eight.
    words: [tren, chhara]
    distractors:
      - script: ট্রেন সাড়ে দশটায় ছাড়বে।
        english: The train leaves at half past ten.
      - script: বাস সাড়ে আটটায় ছাড়বে।
        english: The bus leaves at half past eight.
      - script: ট্রেন সাড়ে আটটায় আসবে।
        english: The train comes at half past eight.
  - type: fillBlank
    sentence:
      script: আমাকে শেষ বাসটা ধরতে হবে।
      english: I have to catch the last bus.
    words: [dhora, bas]
    gap: ধরতে
    distractors: [ধরব, ধরেছি, ধরুন]
  - type: sentenceBuilding
    sentence:
      script: ট্রেনটা কোন স্টেশনে থামবে?
      english: Which station will the train stop at?
    words: [steshon]
    placedTileCount: 1
    spareTiles: [কখন, থামব]
  - type: multipleChoice
    sentence:
      script: আমি এখনো টিকিট কাটিনি।
      english: I haven’t bought a ticket yet.
    words: [tikit]
    distractors:
      - script: আমি এইমাত্র টিকিট কেটেছি।
        english: I’ve just bought a ticket.
      - script: আমি এখনো বাসে উঠিনি।
        english: I haven’t gotten on the bus yet.
      - script: আমি কাল টিকিট কাটব।
        english: I’ll buy a ticket tomorrow.
  - type: fillBlank
    sentence:
      script: ঢাকার বাস কোথা থেকে@theke ছাড়ে?
      english: Where does the bus to Dhaka leave from?
    words: [chhara]
    gap: ছাড়ে
    distractors: [ছাড়ি, ছাড়েন, ছাড়ুন]
  - type: dialogue
    setting: At the station ticket window
    turns:
      - speaker: clerk
        script: বলুন, কোথায় যাবেন?
        english: Yes, where are you going?
      - intent: Ask for one ticket
        word: tikit
        script: <সিলেটের|শান্তিনিকেতনের> একটা টিকিট দিন@dewa।
        english: One ticket to <Sylhet|Santiniketan>, please.
        distractors:
          - script: <সিলেটের|শান্তিনিকেতনের> পাঁচটা টিকিট দিন@dewa।
            english: Five tickets to <Sylhet|Santiniketan>, please.
          - script: এই টিকিটটা ফেরত নিন।
            english: Please take this ticket back.
      - speaker: clerk
        script: এই নিন। তিনশো টাকা।
        english: Here you are. Three hundred <taka|rupees>.
      - intent: Ask when the train leaves
        word: chhara
        script: ট্রেন কখন ছাড়বে?
        english: When will the train leave?
        distractors:
          - script: ট্রেন কোথায় থামবে?
            english: Where will the train stop?
          - script: ট্রেন কখন ফিরবে?
            english: When will the train come back?
      - speaker: clerk
        script: পাঁচ মিনিট পরে@pore। তাড়াতাড়ি যান, এখনো ধরতে পারবেন!
        english: In five minutes. Hurry, you can still catch it!
