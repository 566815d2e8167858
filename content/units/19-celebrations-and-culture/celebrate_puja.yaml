id: celebrate_puja
title: Celebrate Puja
goal: Visit the pandals with friends.
grammar: []
tip:
  title: Going out to see things.
  text: 'A verb in *-te* before *jawa* or *ber hôwa* tells why you are going: *protima dekhte jabo*, “I’ll go to see the images.” To describe a tour, chain the stops with *-e* forms, and double one for repeated action: *ghure ghure dekhlam*, “I went around looking.”'
words:
  - id: puja
    script: পূজা
    romanization: puja
    english: puja, Hindu worship
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: পুজো, romanization: pujo }
    usageNote: With *kôra* it is an act of worship, and with *dewa* an offering at a temple. As a season, it means Durga Puja.
    culturalNote: For five days in the fall, the goddess Durga is welcomed as a daughter visiting her parents. It is the largest Hindu festival in both West Bengal and Bangladesh.
    examples:
      - id: celebrate_puja_puja_1
        script: এবার <পূজায়|পুজোয়> কলকাতা যাব।
        english: I’m going to Kolkata for Puja this year.
      - script: মা রোজ সকালে <পূজা|পুজো> করেন।
        english: Mom performs puja every morning.
  - id: protima
    script: প্রতিমা
    romanization: protima
    english: image of a deity
    partOfSpeech: noun
    searchTerms: [idol]
    usageNote: This is the respectful word for the clay figure. In conversation people also say *ṭhakur*, and touring the pandals is *ṭhakur dêkha*.
    culturalNote: Artisans, most famously in Kolkata’s Kumartuli, shape the images from straw and river clay. On the last day they are carried to the water and immersed.
    examples:
      - id: celebrate_puja_protima_1
        script: চলো, প্রতিমা দেখতে যাই।
        english: Let’s go and see the images of the goddess.
      - script: প্রতিমার চোখ দুটো কী সুন্দর!
        english: How beautiful the goddess’s eyes are!
  - id: mondop
    script: মণ্ডপ
    romanization: mônḍop
    english: pandal, festival pavilion
    partOfSpeech: noun
    usageNote: Curl your tongue back for the *ḍ*. In Kolkata you will hear *pênḍel* at least as often.
    culturalNote: Neighborhoods build them from bamboo and cloth, some as grand as palaces, and take them down after the festival. Visitors of any faith are welcome to walk through.
    examples:
      - script: মণ্ডপে আজ খুব ভিড়।
        english: The pandal is very crowded today.
      - script: আমরা ঘুরে ঘুরে দশটা মণ্ডপ দেখলাম।
        english: We went around and saw ten pandals.
  - id: dhak
    script: ঢাক
    romanization: ḍhak
    english: large festival drum
    partOfSpeech: noun
    usageNote: The drum “sounds” with *baja*, and a person plays it with *bajano*. The drummer is a *ḍhaki*.
    culturalNote: Slung from the shoulder, often plumed with feathers and beaten with two thin sticks, it is the sound of Puja. Many drummers travel in from villages for the week.
    examples:
      - id: celebrate_puja_dhak_1
        script: সকাল থেকে@theke ঢাক বাজছে।
        english: The drums have been playing since morning.
      - script: ঢাকের আওয়াজে ঘুম ভাঙল।
        english: I woke to the sound of the drums.
  - id: pronam
    script: প্রণাম
    romanization: pronam
    english: respectful bow to an elder
    partOfSpeech: noun
    usageNote: Offer it with *kôra*, marking the elder with *-ke*. You can also send it through someone else with *janano*.
    culturalNote: In Hindu families you bend, touch the elder’s feet and bring your hand to your forehead, especially when Puja ends. Joined palms are enough if you are unsure.
    examples:
      - script: তুলি@name দিদিমাকে প্রণাম করল।
        english: Tuli touched her grandmother’s feet.
      - id: celebrate_puja_pronam_2
        script: আপনার মাকে আমার প্রণাম জানাবেন।
        english: Please give my respects to your (polite) mother.
  - id: utshob
    script: উৎসব
    romanization: utshôb
    english: festival
    partOfSpeech: noun
    synonyms: [mela]
    usageNote: 'It covers religious and secular festivals alike, and follows the theme: *ghuṛi utshôb* is a kite festival.'
    culturalNote: Bengalis like to say *baro mashe têro parbon*, “thirteen festivals in twelve months,” using an older word for the same thing.
    examples:
      - id: celebrate_puja_utshob_1
        script: এটা আমাদের সবচেয়ে বড় উৎসব।
        english: This is our biggest festival.
      - script: উৎসবের সময় সবাই বাড়ি@bari ফেরে।
        english: Everyone comes home at festival time.
exercises:
  - { type: flashcard, word: puja }
  - { type: multipleChoice, word: mondop, distractors: [mondir, moshjid, bajar] }
  - { type: matching, words: [protima, dhak, pronam, utshob, mondop] }
  - { type: listening, word: protima, distractors: [pronam, prothom, poribar] }
  - type: listening
    sentence: celebrate_puja_dhak_1
    words: [dhak]
    distractors:
      - script: সকাল থেকে@theke ফোন বাজছে।
        english: The phone has been ringing since morning.
      - script: বিকেল থেকে@theke ঢাক বাজবে।
        english: The drums will play from the afternoon.
      - script: সকাল থেকে@theke বৃষ্টি হচ্ছে।
        english: It has been raining since morning.
  - type: fillBlank
    sentence: celebrate_puja_protima_1
    words: [protima]
    gap: দেখতে
    distractors: [দেখলে, দেখব, দেখি]
  - type: sentenceBuilding
    sentence: celebrate_puja_utshob_1
    words: [utshob]
    placedTileCount: 2
    spareTiles: [চেয়ে@cheye, আমরা]
  - type: fillBlank
    sentence: celebrate_puja_pronam_2
    words: [pronam]
    gap: মাকে
    distractors: [মা, মায়ের]
  - type: multipleChoice
    sentence: celebrate_puja_puja_1
    words: [puja]
    optionLanguage: bengali
    distractors:
      - script: এবার ঈদে ঢাকা যাব।
        english: I’m going to Dhaka for Eid this year.
      - script: গত <পূজায়|পুজোয়> কলকাতা গিয়েছিলাম।
        english: I went to Kolkata last Puja.
      - script: এবার <পূজায়|পুজোয়> কোথাও যাব না।
        english: I’m not going anywhere for Puja this year.
  - type: dialogue
    setting: Anjali shows you around the neighborhood pandal
    turns:
      - speaker: anjali
        script: এসো, স্যাম! আমাদের মণ্ডপ কেমন লাগছে?
        english: Come in, Sam! How do you like our pandal?
      - intent: Say you have never seen such a beautiful image of the goddess
        word: protima
        script: এত সুন্দর প্রতিমা আগে দেখিনি!
        english: I’ve never seen such a beautiful image of the goddess!
        distractors:
          - script: এই প্রতিমা তো আগেও দেখেছি!
            english: But I’ve seen this image before!
          - script: এত বড় ঢাক আগে দেখিনি!
            english: I’ve never seen such a big drum!
      - speaker: anjali
        script: তিন মাস ধরে@dhore বানানো হয়েছে। ওই শোনো, ঢাক বাজছে!
        english: It took three months to make. Listen, the drums are playing!
      - intent: Ask whether the puja is starting now
        word: puja
        script: এখন কি <পূজা|পুজো> শুরু হবে?
        english: Is the puja going to start now?
        distractors:
          - script: আজ কি <পূজা|পুজো> শেষ হবে?
            english: Is the puja going to end today?
      - speaker: anjali
        script: হ্যাঁ। তারপর সবার জন্য খিচুড়ি আছে। না খেয়ে যাবে না কিন্তু!
        english: Yes. Afterward there’s khichuri for everyone. Don’t you leave without eating!
