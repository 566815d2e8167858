id: bengali_new_year
title: Bengali New Year
goal: Wish someone a happy new year.
grammar: []
tip:
  title: Two ways to wish someone well.
  text: 'Put *shubho* before the occasion: *shubho nôbobôrsho*, “happy New Year.” Or put the occasion in the possessive and add *shubhecchha*: *nôbobôrsher shubhecchha*. The person you are wishing takes *-ke*, so “you too” is *apnakeo*.'
words:
  - id: shubho
    script: শুভ
    romanization: shubho
    english: auspicious, happy (in wishes)
    partOfSpeech: adjective
    synonyms: [khushi]
    usageNote: It goes before the name of an occasion. It never describes a happy person; that is *khushi*.
    culturalNote: Hindu families consult an almanac for a *shubho din* on which to marry or move house. After Durga Puja the greeting is *shubho bijôya*.
    examples:
      - id: bengali_new_year_shubho_1
        script: সবাইকে শুভ নববর্ষ!
        english: Happy New Year, everyone!
      - script: আজ একটা শুভ দিন@din।
        english: Today is an auspicious day.
  - id: noboborsho
    script: নববর্ষ
    romanization: nôbobôrsho
    english: New Year
    partOfSpeech: noun
    usageNote: It joins literary words for “new” and “year,” and belongs in greetings. For the year itself, say *notun bôchhor*.
    culturalNote: Bangladesh celebrates on April 14, and West Bengal on the 14th or 15th. Shopkeepers open a fresh account book, the *halkhata*, and treat their customers to sweets.
    examples:
      - script: নববর্ষে নতুন জামা পরব।
        english: I’ll wear new clothes at New Year.
      - script: এবার নববর্ষ কবে?
        english: When is New Year this time?
  - id: boishakh
    script: বৈশাখ
    romanization: boishakh
    english: Boishakh (first Bengali month)
    partOfSpeech: noun
    usageNote: Its first day, New Year’s Day, is *pôhela boishakh* in Bangladesh and *pôyla boishakh* in West Bengal.
    culturalNote: The month runs from mid-April to mid-May. It gives its name to the *kalboishakhi*, a violent evening storm that breaks the heat and knocks down green mangoes.
    examples:
      - id: bengali_new_year_boishakh_1
        script: বৈশাখ বছরের প্রথম মাস।
        english: Boishakh is the first month of the year.
      - script: বৈশাখে আমাদের গ্রামে মেলা বসে@bôshe।
        english: A fair is held in our village in Boishakh.
  - id: shubhecchha
    script: শুভেচ্ছা
    romanization: shubhecchha
    english: good wishes
    partOfSpeech: noun
    usageNote: 'Wishes are “made known,” with *janano*. Any occasion can go in front in the possessive: *ider shubhecchha*.'
    culturalNote: It belongs to no one religion, which makes it the safe choice for a card or a message on anybody’s festival.
    examples:
      - id: bengali_new_year_shubhecchha_1
        script: আপনাকে নববর্ষের শুভেচ্ছা।
        english: New Year’s wishes to you (polite).
      - script: বাড়ির সবাইকে শুভেচ্ছা জানাবেন।
        english: Give my best wishes to everyone at home.
  - id: oitijjho
    script: ঐতিহ্য
    romanization: oitijjho
    english: tradition, heritage
    partOfSpeech: noun
    usageNote: The ending is said *jjho*, whatever the spelling suggests. It means a heritage that people are proud of, not a personal habit.
    culturalNote: You will hear it of jamdani weaving, Baul songs and the New Year procession in Dhaka, all of which UNESCO lists as cultural heritage.
    examples:
      - script: এই মেলা আমাদের গ্রামের ঐতিহ্য।
        english: This fair is a tradition of our village.
      - script: এই শহরের ঐতিহ্য অনেক পুরোনো।
        english: This city’s heritage is very old.
  - id: onushthan
    script: অনুষ্ঠান
    romanization: onushṭhan
    english: ceremony, program
    partOfSpeech: noun
    synonyms: [utshob, mela]
    usageNote: 'It is any organized occasion: a wedding, a concert, a school function or a television show. Name the kind with a possessive, as in *ganer onushṭhan*.'
    culturalNote: In Dhaka the New Year traditionally opens with a dawn concert in Ramna Park, where much of the crowd wears red and white.
    examples:
      - id: bengali_new_year_onushthan_1
        script: অনুষ্ঠান কখন শুরু হবে?
        english: When will the program start?
      - id: bengali_new_year_onushthan_2
        script: আমরা গানের অনুষ্ঠানে গিয়েছিলাম।
        english: We went to a concert.
exercises:
  - { type: flashcard, word: noboborsho }
  - { type: matching, words: [shubho, boishakh, oitijjho, onushthan, shubhecchha] }
  - { type: listening, word: shubhecchha, distractors: [shujog, shopno, utshob] }
  - { type: multipleChoice, word: oitijjho, optionLanguage: bengali, distractors: [itihash, bhobishshot, porikolpona] }
  - type: multipleChoice
    sentence: bengali_new_year_shubho_1
    words: [shubho, noboborsho]
    distractors:
      - script: সবাইকে ঈদ মোবারক!
        english: Happy Eid, everyone!
      - script: সবাইকে অনেক ধন্যবাদ!
        english: Many thanks, everyone!
      - script: সবাইকে আমার প্রণাম!
        english: My respects to everyone!
  - type: fillBlank
    sentence: bengali_new_year_shubhecchha_1
    words: [shubhecchha]
    gap: আপনাকে
    distractors: [আপনি, তোমাকে, আমাকে]
  - type: listening
    sentence: bengali_new_year_onushthan_2
    words: [onushthan]
    distractors:
      - script: আমরা গানের অনুষ্ঠানে যাব।
        english: We’ll go to a concert.
      - script: আমরা বিয়ের অনুষ্ঠানে গিয়েছিলাম।
        english: We went to a wedding ceremony.
      - script: আমরা গানের ক্লাসে গিয়েছিলাম।
        english: We went to a singing class.
  - type: sentenceBuilding
    sentence: bengali_new_year_boishakh_1
    words: [boishakh]
    placedTileCount: 1
    spareTiles: [শেষ, বছরে]
  - type: fillBlank
    sentence: bengali_new_year_onushthan_1
    words: [onushthan]
    gap: কখন
    distractors: [কোথায়, কেন, কীভাবে]
  - type: dialogue
    setting: Rina arrives early, dressed in red and white
    turns:
      - speaker: rina
        script: শুভ নববর্ষ, স্যাম! এখনো <ঘুমাচ্ছ|ঘুমোচ্ছ>?
        english: Happy New Year, Sam! Are you still asleep?
      - intent: Wish her a happy New Year too
        word: shubho
        script: তোমাকেও শুভ নববর্ষ!
        english: Happy New Year to you (familiar) too!
        distractors:
          - script: তোমাকেও ঈদ মোবারক!
            english: Happy Eid to you (familiar) too!
      - speaker: rina
        script: তাড়াতাড়ি তৈরি হও। গান@gan শুনে বছর শুরু করা আমাদের ঐতিহ্য।
        english: Get ready quickly. It’s our tradition to start the year listening to songs.
      - intent: Ask where the program is being held
        word: onushthan
        script: অনুষ্ঠানটা কোথায় হচ্ছে?
        english: Where is the program being held?
        distractors:
          - script: অনুষ্ঠানটা কতক্ষণ চলবে?
            english: How long will the program go on?
          - script: অনুষ্ঠানটা কেমন হলো?
            english: How did the program go?
      - speaker: rina
        script: কাছেই। আজ তানভীরও তৈরি, শুধু তুমিই বাকি!
        english: Close by. Today even Tanvir is ready, you’re the only one left!
