id: talk_about_seasons
title: The six seasons
goal: Say which season you like best.
grammar: []
tip:
  title: Name a favorite with “priyo.”
  text: 'Put *priyo* between the owner and the noun, with no verb: *amar priyo ritu bôrsha*, “my favorite season is the monsoon.” For “in” a season, add the locative ending, as in *shite* and *bôrshay*. People often attach *-kal*, “time,” as well: *shitkale*, “in wintertime.”'
words:
  - id: ritu
    script: ঋতু
    romanization: ritu
    english: season
    partOfSpeech: noun
    usageNote: Use it when naming or comparing seasons. To ask “which season,” say *kon ritu*.
    culturalNote: 'Bengal counts six seasons of two months each: summer, monsoon, early autumn, late autumn, winter and spring. Children learn them by heart in order.'
    examples:
      - script: বাংলাদেশে <ছয়টা|ছটা> ঋতু।
        english: Bangladesh has six seasons.
      - script: কোন ঋতু আপনার ভালো লাগে?
        english: Which season do you like?
  - id: grishsho
    script: গ্রীষ্ম
    romanization: grishsho
    english: summer
    partOfSpeech: noun
    usageNote: The m in the spelling is silent and doubles the sh. It is a little bookish, so in conversation you will often hear *gôromkal*, “the hot time.”
    culturalNote: 'Summer opens the Bengali year in mid-April. Its reward is fruit: mangoes, lychees and jackfruit all ripen in the heat.'
    examples:
      - script: গ্রীষ্মের ছুটি কবে শুরু হবে?
        english: When does summer vacation start?
      - script: গ্রীষ্মে এখানে ভীষণ গরম পড়ে@pôṛe।
        english: It gets terribly hot here in summer.
  - id: borsha
    script: বর্ষা
    romanization: bôrsha
    english: monsoon
    partOfSpeech: noun
    searchTerms: [rainy season]
    usageNote: It names the season, and the rain itself is *brishṭi*. “During the monsoon” is *bôrshay* or *bôrshakale*.
    culturalNote: The rains arrive in June, bringing hilsa to the markets and round kadam blossoms to the trees. People complain about the flooded streets and love the season anyway.
    examples:
      - script: বর্ষায় প্রায় রোজ বৃষ্টি হয়।
        english: It rains almost every day in the monsoon.
      - script: বর্ষা এসে গেছে।
        english: The monsoon has arrived.
  - id: shit
    script: শীত
    romanization: shit
    english: winter, chill
    partOfSpeech: noun
    synonyms: [thanda, shordi]
    usageNote: 'Say it like “sheet,” with a soft t. It is the season and also feeling chilly, as in *amar shit korchhe*, but cold tea or water is *ṭhanḍa*.'
    culturalNote: The short, mild winter is the time for weddings, picnics, date-palm molasses and homemade rice cakes.
    examples:
      - script: আমার একটু শীত করছে।
        english: I feel a little cold.
      - script: শীতের সবজি খেতে খুব ভালো।
        english: Winter vegetables taste very good.
  - id: boshonto
    script: বসন্ত
    romanization: bôshonto
    english: spring
    partOfSpeech: noun
    usageNote: “In spring” is *bôshonte*. At the doctor’s, the same word means pox, as in chickenpox.
    culturalNote: Dhaka welcomes spring in mid-February dressed in yellow and orange. Santiniketan is famous for its spring festival of songs and colored powder.
    examples:
      - script: বসন্ত আসছে, শীত কমে@kome গেছে।
        english: Spring is coming, and the cold has eased.
      - script: বসন্তে আবহাওয়া খুব সুন্দর থাকে।
        english: The weather is lovely in spring.
  - id: priyo
    script: প্রিয়
    romanization: priyo
    english: favorite, dear
    partOfSpeech: adjective
    synonyms: [pochhondo]
    searchTerms: [favourite]
    usageNote: 'Before a noun it means “favorite.” After a possessive and *khub* it means much loved: *eṭa amar khub priyo*.'
    culturalNote: Letters to friends open with *priyo* and the name, just like “Dear.” Expect to be asked your favorite dish, and then to be served it at every visit.
    examples:
      - script: আপনার প্রিয় খাবার কী?
        english: What’s your favorite food?
      - script: এই গানটা মায়ের খুব প্রিয়।
        english: Mom is very fond of this song.
exercises:
  - { type: multipleChoice, word: ritu, distractors: [mash, bochhor, abohawa] }
  - { type: matching, words: [grishsho, borsha, shit, boshonto] }
  - { type: flashcard, word: priyo }
  - { type: listening, word: boshonto, distractors: [borsha, grishsho, batash] }
  - type: multipleChoice
    sentence:
      script: গ্রীষ্মে দিন@din বড় হয়।
      english: The days get longer in summer.
    words: [grishsho]
    optionLanguage: bengali
    distractors:
      - script: শীতে দিন@din ছোট হয়।
        english: The days get shorter in winter.
      - script: শীতে রাত বড় হয়।
        english: The nights get longer in winter.
      - script: বসন্তে দিন@din বড় হয়।
        english: The days get longer in spring.
  - type: fillBlank
    sentence:
      script: বর্ষায় রাস্তায় অনেক <পানি|জল> থাকে।
      english: In the monsoon there’s a lot of water on the streets.
    words: [borsha]
    gap: বর্ষায়
    distractors: [বর্ষাটা, বর্ষাকে]
  - type: listening
    sentence:
      script: এই বছর শীত কম পড়েছে।
      english: It hasn’t been very cold this year.
    words: [shit]
    distractors:
      - script: এই বছর শীত বেশি পড়েছে।
        english: It has been very cold this year.
      - script: এই বছর বৃষ্টি কম হয়েছে।
        english: It hasn’t rained much this year.
      - script: গত বছর গরম কম ছিল।
        english: It wasn’t very hot last year.
  - type: sentenceBuilding
    sentence:
      script: আমার প্রিয় ঋতু বসন্ত।
      english: My favorite season is spring.
    words: [priyo, ritu]
    placedTileCount: 1
    spareTiles: [বর্ষা, বসন্তে]
  - type: fillBlank
    sentence:
      script: শীতের পরে@pore বসন্ত আসে।
      english: Spring comes after winter.
    words: [boshonto]
    gap: শীতের
    distractors: [শীতে, শীতকে]
  - type: dialogue
    setting: Over tea on the balcony with Tanvir
    turns:
      - speaker: tanvir
        script: স্যাম, তোমার প্রিয় ঋতু কোনটা?
        english: Sam, which is your favorite season?
      - intent: Choose the monsoon, because you like rain
        word: borsha
        script: বর্ষা। আমার বৃষ্টি ভালো লাগে।
        english: The monsoon. I like rain.
        distractors:
          - script: বসন্ত। আমার রোদ ভালো লাগে।
            english: Spring. I like sunshine.
          - script: শীত। আমার বৃষ্টি ভালো লাগে না।
            english: Winter. I don’t like rain.
      - speaker: tanvir
        script: বর্ষা? বৃষ্টিতে তো ক্রিকেট খেলা বন্ধ হয়ে যায়!
        english: The monsoon? But rain stops the cricket!
      - intent: Ask whether his favorite is winter, then
        word: shit
        script: তাহলে তোমার প্রিয় ঋতু কি শীত?
        english: So is winter your favorite season? (familiar)
        distractors:
          - script: তাহলে তোমার প্রিয় ঋতু কি বসন্ত?
            english: So is spring your favorite season? (familiar)
          - script: তাহলে তোমার কি শীত করছে?
            english: So are you feeling cold? (familiar)
      - speaker: tanvir
        script: না, গ্রীষ্ম। তখন রোজ আম খেতে পারি!
        english: No, summer. That’s when I can eat mangoes every day!
