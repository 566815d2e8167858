id: take_a_rickshaw
title: Take a rickshaw
goal: Agree on a fare and say where to stop.
grammar: []
tip:
  title: Three short phrases get you there.
  text: Hail a driver with the place and *jaben?*, “will you go?” Then ask *bhaṛa kôto?* before you climb in. At the end, say what you will do, *ekhane nambo*, “I’ll get off here,” which is all the driver needs to stop.
words:
  - id: riksha
    script: রিকশা
    romanization: riksha
    english: rickshaw
    partOfSpeech: noun
    usageNote: “By rickshaw” is *rikshay*. You get on with *oṭha* and off with *nama*.
    culturalNote: Dhaka’s rickshaws and their bright paintings are on UNESCO’s list of intangible heritage. In Kolkata, cycle rickshaws mostly make short trips within a neighborhood.
    examples:
      - script: চলো, রিকশায় যাই।
        english: Come on, let’s go by rickshaw.
      - script: মোড়ে রিকশা পাবেন।
        english: You’ll find a rickshaw at the corner.
  - id: bhara
    script: ভাড়া
    romanization: bhaṛa
    english: fare, rent
    partOfSpeech: noun
    synonyms: [dam]
    usageNote: Use it for rides and rooms, and keep *dam* for things you buy. *bhaṛa newa* is to rent something.
    culturalNote: Rickshaws have no meters, so settle the fare first and carry small bills. It rises with rain, heat and the late hour.
    examples:
      - script: বাজার পর্যন্ত ভাড়া কত?
        english: What’s the fare to the market?
      - script: আমরা একটা ঘর ভাড়া নিয়েছি।
        english: We’ve rented a room.
  - id: thama
    script: থামা
    romanization: thama
    english: to stop
    partOfSpeech: verb
    usageNote: This is coming to a stop yourself, as in *ekhane thamun*. Stopping something else is *thamano*.
    culturalNote: Passengers often tell a driver *ekhane rakhun*, “put it here,” instead. Said to someone who is talking, *thamo!* is as blunt as “stop it!”
    examples:
      - script: ওই দোকানের সামনে থামুন।
        english: Stop in front of that shop.
      - script: কাশি থামছে না।
        english: The cough won’t stop.
  - id: nama
    script: নামা
    romanization: nama
    english: to get off, to go down
    partOfSpeech: verb
    usageNote: 'The place where you get off takes *-e*, and the vehicle takes *theke*: *moṛe nambo*, *riksha theke namun*.'
    culturalNote: On a packed bus, *namben?*, “getting off?”, is how people ask you either to move toward the door or to let them by.
    examples:
      - script: আমি সামনের মোড়ে নামব।
        english: I’ll get off at the next corner.
      - script: একটু নিচে নামো।
        english: Come downstairs for a moment.
  - id: ghora
    script: ঘোরা
    romanization: ghora
    english: to turn, to wander
    partOfSpeech: verb
    usageNote: The o becomes u in *ghurun*, “turn,” and *ghurte jawa*, “to go on an outing.” With a flapped ṛ, *ghoṛa* is a horse.
    culturalNote: Riding around with no destination is a pleasure in itself. In Dhaka, friends and couples hire a rickshaw by the hour for it.
    examples:
      - script: এখানে ডান দিকে ঘুরুন।
        english: Turn right here.
      - script: আজ সারাদিন অনেক ঘুরেছি।
        english: I’ve been wandering around all day.
  - id: darano
    script: দাঁড়ানো
    romanization: dãṛano
    english: to stand, to wait a moment
    partOfSpeech: verb
    synonyms: [thama]
    usageNote: '*dãṛan* means “stand,” “stop” or “hang on.” For “I’m standing,” say *dãṛiye achhi*.'
    culturalNote: Many people rise when a teacher or an elder comes in. Offering your seat to an older person is ordinary good manners.
    examples:
      - script: একটু দাঁড়ান, আমি আসছি।
        english: Wait a moment, I’m coming.
      - script: দাঁড়িয়ে আছেন কেন? বসুন।
        english: Why are you standing? Have a seat.
exercises:
  - { type: flashcard, word: riksha }
  - { type: multipleChoice, word: bhara, distractors: [rasta, thikana, mor] }
  - { type: matching, words: [thama, nama, ghora, otha] }
  - { type: listening, word: darano, distractors: [ghumano, chalano, dekhano] }
  - type: listening
    sentence:
      script: সামনের মোড়ে <বাম|বাঁ> দিকে ঘুরুন।
      english: Turn left at the next corner. (polite)
    words: [ghora]
    distractors:
      - script: সামনের মোড়ে ডান দিকে ঘুরুন।
        english: Turn right at the next corner. (polite)
      - script: সামনের মোড়ে একটু দাঁড়ান।
        english: Wait a moment at the next corner. (polite)
      - script: রাস্তার <বাম|বাঁ> দিকে নামুন।
        english: Get off on the left side of the road. (polite)
  - type: fillBlank
    sentence:
      script: আমরা এখানে নামব।
      english: We’ll get off here.
    words: [nama]
    gap: নামব
    distractors: [নামবেন, নামুন, নামবে]
  - type: sentenceBuilding
    sentence:
      script: ওই মন্দিরের সামনে থামুন।
      english: Stop in front of that temple. (polite)
    words: [thama]
    placedTileCount: 1
    spareTiles: [পেছনে, থামব]
  - type: fillBlank
    sentence:
      script: আমি রোজ রিকশায় অফিসে যাই।
      english: I go to the office by rickshaw every day.
    words: [riksha]
    gap: রিকশায়
    distractors: [রিকশার, রিকশাটা]
  - type: multipleChoice
    sentence:
      script: এখানে <দুই|দু> মিনিট দাঁড়ান।
      english: Wait here for two minutes. (polite)
    words: [darano]
    optionLanguage: bengali
    distractors:
      - script: এখানে <দুই|দু> দিন@din থাকুন।
        english: Stay here for two days. (polite)
      - script: ওখানে দশ মিনিট দাঁড়ান।
        english: Wait there for ten minutes. (polite)
      - script: আরও <দুই|দু> মিনিট হাঁটুন।
        english: Walk for two more minutes. (polite)
  - type: dialogue
    setting: At a rickshaw stand, and a short ride later
    turns:
      - speaker: driver
        script: আসুন, কোথায় যাবেন?
        english: Right this way. Where are you going?
      - intent: Name the market and ask the fare
        word: bhara
        script: বাজারে যাব। ভাড়া কত?
        english: I’m going to the market. What’s the fare?
        distractors:
          - script: বাজারে যাব। কত দূর?
            english: I’m going to the market. How far is it?
          - script: মন্দিরে যাব। ভাড়া কত?
            english: I’m going to the temple. What’s the fare?
      - speaker: driver
        script: চল্লিশ টাকা। উঠুন।
        english: Forty <taka|rupees>. Get on.
      - speaker: driver
        script: এই তো বাজার। ভেতরে যাব?
        english: Here’s the market. Shall I go in?
      - intent: Say no, you will get off right here
        word: nama
        script: না, আমি এখানেই নামব।
        english: No, I’ll get off right here.
        distractors:
          - script: হ্যাঁ, আমি ভেতরে নামব।
            english: Yes, I’ll get off inside.
          - script: না, ডান দিকে ঘুরুন।
            english: No, turn right. (polite)
      - speaker: driver
        script: আস্তে নামুন। আর ব্যাগটা নিয়ে যান!
        english: Step down slowly. And take your bag with you!
