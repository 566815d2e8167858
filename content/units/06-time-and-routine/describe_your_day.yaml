id: describe_your_day
title: From noon to night
goal: Talk through the rest of your day.
grammar: []
tip:
  title: Name the part of the day instead of “p.m.”
  text: 'Put it before the hour, with no ending: *bikel pãchṭay*, “at five in the afternoon,” and *rat dôshṭay*, “at ten at night.” Without an hour, it takes the ending itself: *dupure*, *bikele*, *rate*.'
words:
  - id: dupur
    script: দুপুর
    romanization: dupur
    english: midday
    partOfSpeech: noun
    searchTerms: [noon, lunchtime]
    usageNote: It runs from about noon to three. Lunch is simply *dupurer khabar*, “midday food.”
    culturalNote: 'Lunch is a full rice meal, often at around two. The drowsy nap that follows has its own name: *bhat-ghum*, “rice sleep.”'
    examples:
      - id: describe_your_day_lunch_rice
        script: আমরা দুপুরে ভাত খাই।
        english: We eat rice at midday.
      - script: দুপুরের খাবার কখন?
        english: What time is lunch?
  - id: bikel
    script: বিকেল
    romanization: bikel
    english: late afternoon
    partOfSpeech: noun
    usageNote: It begins when the midday heat eases and lasts until sunset. In Bangladesh you will also hear *bikal*.
    culturalNote: 'This is the hour for going outside: children play cricket in the lanes, and neighbors stroll on their rooftops.'
    examples:
      - script: বিকেলে চা খেতে আসুন।
        english: Come over for tea in the afternoon.
      - script: বিকেল পাঁচটায় দেখা হবে।
        english: See you at five in the afternoon.
  - id: shondha
    script: সন্ধ্যা
    romanization: shondha
    english: evening
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: সন্ধে, romanization: shondhe }
    usageNote: It starts at sunset and gives way to *rat* by about eight. “In the evening” is *shondhay* or *shondhebêla*.
    culturalNote: Dusk brings the call to the Maghrib prayer from mosques, and in many Hindu homes a lamp is lit and a conch is blown.
    examples:
      - script: <সন্ধ্যা|সন্ধে> সাতটায় আসুন।
        english: Please come at seven in the evening.
      - script: <সন্ধ্যার|সন্ধের> পরে@pore আমি বাড়িতে থাকি।
        english: I’m home after dusk.
  - id: rat
    script: রাত
    romanization: rat
    english: night
    partOfSpeech: noun
    usageNote: “Tonight” is *aj rate*. It also covers the small hours, so two in the morning is *rat duṭo*.
    culturalNote: Dinner comes late, commonly at nine or ten, and dinner guests tend to leave soon after eating.
    examples:
      - script: আজ রাতে কী খাবেন?
        english: What will you eat tonight? (polite)
      - id: describe_your_day_sleep_at_ten
        script: আমি রাত দশটায় <ঘুমাই|ঘুমোই>।
        english: I go to sleep at ten at night.
  - id: ofish
    script: অফিস
    romanization: ôfish
    english: office
    partOfSpeech: noun
    usageNote: 'It means the working day as well as the place: *aj ôfish nei* is “there’s no work today.”'
    culturalNote: Rush hour is called “office time,” in English, and people plan trips across town to avoid it.
    examples:
      - script: আপনার অফিস কোথায়?
        english: Where is your office? (polite)
      - script: মা এখন অফিসে।
        english: Mom is at the office now.
  - id: fera
    script: ফেরা
    romanization: fera
    english: to return
    partOfSpeech: verb
    usageNote: 'With *ami* the vowel rises: *firi*, but *apni feren*. In *baṛi fera*, to come home, *baṛi* needs no ending.'
    culturalNote: Before Eid and Durga Puja, millions return to their family homes, and train tickets sell out almost at once.
    examples:
      - id: describe_your_day_when_home
        script: আপনি কখন বাড়ি@bari ফেরেন?
        english: What time do you get home? (polite)
      - script: আমি কাল ঢাকায় ফিরব।
        english: I’ll return to Dhaka tomorrow.
  - id: ghumano
    script: ঘুমানো
    romanization: ghumano
    english: to sleep
    partOfSpeech: verb
    regionalVariant: { region: westBengal, script: ঘুমোনো, romanization: ghumono }
    usageNote: It means both to be asleep and to go to sleep. “I sleep” is *ghumai* in Dhaka and usually *ghumoi* in Kolkata.
    culturalNote: Small children usually sleep beside their parents or a grandparent, often under one big mosquito net.
    examples:
      - script: বাবা দুপুরে একটু <ঘুমান|ঘুমোন>।
        english: Dad takes a little nap in the early afternoon.
      - script: আমি এখন <ঘুমাতে|ঘুমোতে> যাব।
        english: I’m going to bed now.
exercises:
  - { type: matching, words: [shokal, dupur, bikel, shondha, rat] }
  - { type: listening, word: bikel, distractors: [shokal, dupur, rat] }
  - { type: flashcard, word: fera }
  - { type: multipleChoice, word: ghumano, optionLanguage: bengali, distractors: [fera, otha, thaka] }
  - type: multipleChoice
    sentence: describe_your_day_lunch_rice
    words: [dupur]
    distractors:
      - script: আমরা রাতে ভাত খাই।
        english: We eat rice at night.
      - script: আমরা বিকেলে চা খাই।
        english: We have tea in the late afternoon.
      - script: আমরা দুপুরে বাড়ি@bari ফিরি।
        english: We come home at midday.
  - type: listening
    sentence: describe_your_day_sleep_at_ten
    words: [rat, ghumano]
    distractors:
      - script: আমি রাত দশটায় ফিরি।
        english: I get back at ten at night.
      - script: আমি রাত <নয়টায়|নটায়> <ঘুমাই|ঘুমোই>।
        english: I go to sleep at nine at night.
      - script: আমি সকাল দশটায় উঠি।
        english: I get up at ten in the morning.
  - type: fillBlank
    sentence: describe_your_day_when_home
    words: [fera]
    gap: ফেরেন
    distractors: [ফিরি, ফেরো]
  - type: fillBlank
    sentence:
      script: আমি বিকেলে অফিস থেকে@theke ফিরি।
      english: I come back from the office in the late afternoon.
    words: [ofish]
    gap: থেকে
    distractors: [জন্য, কাছে]
  - type: sentenceBuilding
    sentence:
      script: আমি <সন্ধ্যা|সন্ধে> সাতটায় ফিরব।
      english: I’ll be back at seven in the evening.
    words: [shondha]
    placedTileCount: 1
    spareTiles: [সকাল, ফিরবেন]
  - type: dialogue
    setting: A neighbor stops you on the stairs
    turns:
      - speaker: neighbor
        script: আপনাকে তো দেখাই@dekha যায় না! দুপুরে কোথায় থাকেন?
        english: We never see you! Where are you in the middle of the day?
      - intent: Say you’re at the office at midday
        word: ofish
        sentence:
          script: দুপুরে অফিসে থাকি।
          english: I’m at the office at midday.
        distractors:
          - script: দুপুরে বাড়িতে <ঘুমাই|ঘুমোই>।
            english: I sleep at home at midday.
      - speaker: neighbor
        script: ফেরেন কখন? অনেক রাতে?
        english: When do you get back? Late at night?
      - intent: Say no, you get back at five in the afternoon
        word: bikel
        sentence:
          script: না, বিকেল পাঁচটায় ফিরি।
          english: No, I get back at five in the afternoon.
        distractors:
          - script: না, সকাল পাঁচটায় উঠি।
            english: No, I get up at five in the morning.
          - script: হ্যাঁ, রাত দশটায় ফিরি।
            english: Yes, I get back at ten at night.
      - speaker: neighbor
        script: তাহলে আজ <সন্ধ্যা|সন্ধে> <ছয়টায়|ছটায়> চা খেতে আসুন!
        english: Then come for tea at six this evening!
