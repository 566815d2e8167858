id: compliment_an_outfit
title: Pay a compliment
goal: Admire what someone is wearing.
grammar: [liking]
tip:
  title: Things “feel good” to you.
  text: 'To say you like something, make yourself the possessive and add *bhalo lage*: *amar shaṛi bhalo lage*, “I like saris.” The verb stays *lage* whoever does the liking, so only the first word changes: *tomar*, *apnar*, *or*. For a dislike, add *na* at the end.'
words:
  - id: shundor
    script: সুন্দর
    romanization: shundôr
    english: beautiful
    partOfSpeech: adjective
    searchTerms: [pretty, nice]
    usageNote: 'It praises people, clothes, places and even a job well done. Put *ki* in front to exclaim: *ki shundôr!*'
    culturalNote: A compliment is often met with a smile, a denial or the story of where the thing came from, rather than with “thank you.”
    examples:
      - id: compliment_an_outfit_lovely_sari
        script: আপনার শাড়িটা খুব সুন্দর।
        english: Your sari is very beautiful. (polite)
      - script: আপনি সুন্দর বাংলা বলেন।
        english: You speak Bengali beautifully. (polite)
  - id: notun
    script: নতুন
    romanization: notun
    english: new
    partOfSpeech: adjective
    usageNote: 'It works for newcomers as well as new things: *ami ekhane notun*, “I’m new here.”'
    culturalNote: New clothes are the great gift of both Eid and Durga Puja, and children keep count of how many sets they get.
    examples:
      - script: জামাটা নতুন নাকি?
        english: Is that shirt new?
      - script: আমি এখানে নতুন।
        english: I’m new here.
  - id: shari
    script: শাড়ি
    romanization: shaṛi
    english: sari
    partOfSpeech: noun
    usageNote: The verb for wearing one is *pôra*. Flap the *ṛ*, as in *baṛi*.
    culturalNote: 'Saris are known by their weave: Dhaka is famous for *jamdani* and Bishnupur in West Bengal for *baluchori*. Good ones pass from mother to daughter.'
    examples:
      - script: এটা আমার মায়ের শাড়ি।
        english: This is my mother’s sari.
      - script: মায়ের জন্য একটা শাড়ি নেব।
        english: I’ll get a sari for Mom.
  - id: jama
    script: জামা
    romanization: jama
    english: shirt, dress
    partOfSpeech: noun
    usageNote: Any stitched top can be a *jama*, from a man’s shirt to a girl’s dress. *jama-kapoṛ* is clothes in general.
    culturalNote: Plenty of people still buy cloth by length and have a neighborhood tailor make it up, so tailors are swamped before festivals.
    examples:
      - script: বাচ্চাদের নতুন জামা লাগবে।
        english: The children need new clothes.
      - script: এই জামাটা একটু বড়।
        english: This shirt is a little big.
  - id: holud
    script: হলুদ
    romanization: holud
    english: yellow, turmeric
    partOfSpeech: adjective
    usageNote: Before a noun it is the color. Alone in a kitchen, it is the spice that the color is named for.
    culturalNote: Before a wedding, Muslim or Hindu, relatives dab the bride and groom with turmeric paste at the *gaye holud*, and many guests wear yellow.
    examples:
      - script: হলুদ শাড়িটা কার?
        english: Whose is the yellow sari?
      - script: ডালে একটু হলুদ দিন@dewa।
        english: Put a little turmeric in the dal.
  - id: bhalo_laga
    script: ভালো লাগা
    romanization: bhalo laga
    english: to like, to feel good
    partOfSpeech: verb
    synonyms: [laga, dorkar]
    usageNote: '*bhalo lage* is a standing taste, and *bhalo lagchhe* is how something feels or looks right now. An activity takes *-te*: *khete bhalo lage*.'
    culturalNote: Visitors are forever asked how they like the country or the city, and *khub bhalo lage* delights everyone.
    examples:
      - id: compliment_an_outfit_like_color
        script: এই রংটা আমার ভালো লাগে।
        english: I like this color.
      - script: আপনার মাছ খেতে ভালো লাগে?
        english: Do you like eating fish? (polite)
exercises:
  - { type: multipleChoice, word: shundor, distractors: [notun, boro, besto] }
  - { type: listening, word: jama, distractors: [shari, boi, rong] }
  - { type: flashcard, word: bhalo_laga }
  - { type: matching, words: [notun, jama, holud, shari, shundor] }
  - type: multipleChoice
    sentence: compliment_an_outfit_like_color
    words: [bhalo_laga]
    distractors:
      - script: এই রংটা আমার ভালো লাগে না।
        english: I don’t like this color.
      - script: এই রংটা আমার লাগবে।
        english: I need this color.
      - script: এই জামাটা আমার ভালো লাগে।
        english: I like this shirt.
  - type: fillBlank
    sentence:
      script: রিনার হলুদ রং ভালো লাগে।
      english: Rina likes the color yellow.
    words: [bhalo_laga]
    gap: রিনার
    distractors: [রিনা, রিনাকে]
  - type: listening
    sentence:
      script: তোমার জামাটা কি নতুন?
      english: Is your shirt new? (familiar)
    words: [jama, notun]
    distractors:
      - script: তোমার শাড়িটা কি নতুন?
        english: Is your sari new? (familiar)
      - script: তোমার জামাটা কি হলুদ?
        english: Is your shirt yellow? (familiar)
      - script: তোমার নতুন জামাটা কোথায়?
        english: Where is your new shirt? (familiar)
  - type: sentenceBuilding
    sentence: compliment_an_outfit_lovely_sari
    words: [shundor, shari]
    placedTileCount: 1
    spareTiles: [আপনি, নতুন]
  - type: sentenceBuilding
    sentence:
      script: আমার কফি ভালো লাগে না।
      english: I don’t like coffee.
    words: [bhalo_laga]
    placedTileCount: 2
    spareTiles: [লাগি, চা]
  - type: dialogue
    setting: Anjali is dressed up for a neighbor’s wedding
    turns:
      - speaker: anjali
        script: স্যাম, এই শাড়িটা কেমন?
        english: Sam, what do you think of this sari?
      - intent: Admire it and ask if it’s new
        word: shundor
        sentence:
          script: খুব সুন্দর! এটা কি নতুন?
          english: Very beautiful! Is it new?
        distractors:
          - script: খুব সুন্দর! এটা কার?
            english: Very beautiful! Whose is it?
          - script: খুব বড়! এটা কি নতুন?
            english: Very big! Is it new?
      - speaker: anjali
        script: না না, এটা আমার মায়ের শাড়ি। রংটা একটু বেশি হলুদ, না?
        english: No, no, it was my mother’s. The color is a bit too yellow, isn’t it?
      - intent: Reassure her that you like yellow
        word: bhalo_laga
        sentence:
          script: না, আমার হলুদ ভালো লাগে।
          english: No, I like yellow.
        distractors:
          - script: হ্যাঁ, হলুদ ভালো লাগে না।
            english: Yes, I don’t like yellow.
      - speaker: anjali
        script: তাই? মিতার বাবা তো কিছুই দেখেন না!
        english: Really? Mita’s father never notices a thing!
