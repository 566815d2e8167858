id: whats_this
title: What’s this?
goal: Point at something and ask what it is.
grammar: [demonstratives]
tip:
  title: Point first, then ask.
  text: 'Use *eṭa* for something near you and *oṭa* for something farther off. The question word sits exactly where the answer will go: *eṭa ki?* (“what’s this?”) becomes *eṭa cha* (“this is tea”). Stress *ki* when it means “what,” and keep it light in a yes-or-no question.'
words:
  - id: eta
    script: এটা
    romanization: eṭa
    english: this one
    partOfSpeech: pronoun
    searchTerms: [it]
    forms:
      - { script: এটাও, romanization: eṭao, english: this one too }
      - { script: এটার, romanization: eṭar, english: of this one, grammar: possessive }
      - { script: এটাকে, romanization: eṭake, english: this one (object), grammar: objective }
      - { script: এটাতে, romanization: eṭate, english: in this one, grammar: locative }
      - { script: এতে, romanization: ete, english: in this, grammar: locative }
      - { script: এটাই, romanization: eṭai, english: this very one, grammar: emphatic }
      - { script: এগুলো, romanization: egulo, english: these, grammar: plural }
      - { script: এগুলোর, romanization: egulor, english: of these, grammar: plural }
    usageNote: It stands in for a thing close by, and often translates “it.” Don’t use it to introduce an adult, which would sound rude.
    culturalNote: At a market stall or a sweet shop, pointing and saying *eṭa* is a perfectly normal way to choose. You can shop before you know the name of anything.
    examples:
      - id: whats_this_whats_this
        script: এটা কী?
        english: What’s this?
      - script: এটা খুব ভালো।
        english: This is very good.
  - id: ota
    script: ওটা
    romanization: oṭa
    english: that one (over there)
    partOfSpeech: pronoun
    forms:
      - { script: ওটাও, romanization: oṭao, english: that one too }
      - { script: ওটার, romanization: oṭar, english: of that one, grammar: possessive }
      - { script: ওটাকে, romanization: oṭake, english: that one (object), grammar: objective }
      - { script: ওটাতে, romanization: oṭate, english: in that one, grammar: locative }
      - { script: ওটাই, romanization: oṭai, english: that very one, grammar: emphatic }
      - { script: ওগুলো, romanization: ogulo, english: those, grammar: plural }
      - { script: ওগুলোর, romanization: ogulor, english: of those, grammar: plural }
    usageNote: 'Choose it for something you can see but can’t reach. Add *-o* for “that one too”: *oṭao*.'
    culturalNote: Shopkeepers often keep their goods on shelves behind the counter, so customers steer them with “not this one, that one.” Pointing at things is fine, but avoid pointing a finger at people.
    examples:
      - id: whats_this_whats_that
        script: ওটা কী?
        english: What’s that?
      - script: এটা না, ওটা।
        english: Not this one, that one.
  - id: ki_what
    script: কী
    romanization: ki
    english: what
    partOfSpeech: pronoun
    forms:
      - { script: কীসের, romanization: kisher, english: of what, grammar: possessive }
      - { script: কীসে, romanization: kishe, english: 'in what, by what', grammar: locative }
    usageNote: 'It sounds like the yes-or-no marker *ki*, but it is stressed and spelled differently. Before an adjective it exclaims: *ki gôrom!* is “how hot it is!”'
    culturalNote: Answering an elder with a bare *ki?* is as blunt as “what?” in English. Say *ji?* or *bolun*, “go ahead,” instead.
    examples:
      - id: whats_this_and_whats_this
        script: আর এটা কী?
        english: And what’s this?
      - script: কী গরম!
        english: It’s so hot!
  - id: cha
    script: চা
    romanization: cha
    english: tea
    partOfSpeech: noun
    usageNote: It usually comes with milk and sugar already in it. For black tea, ask for *lal cha*, “red tea,” also called *rông cha* in Bangladesh and *likar cha* in Kolkata.
    culturalNote: Sylhet and Darjeeling both grow tea, and almost any visit includes a cup. Street stalls pour it into little glasses or, in Kolkata, clay cups.
    examples:
      - id: whats_this_is_this_tea
        script: এটা কি চা?
        english: Is this tea?
      - id: whats_this_tea_and_sweets
        script: চা আর মিষ্টি।
        english: Tea and sweets.
  - id: pani
    script: পানি
    romanization: pani
    english: water
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জল, romanization: jôl }
    usageNote: 'Put *ekṭu* in front to ask for some: *ekṭu pani* or *ekṭu jôl*. Both words are understood everywhere.'
    culturalNote: Most people in Bangladesh say *pani* and most in West Bengal say *jôl*. The choice also follows community, so you will hear *jôl* from Hindus in Dhaka and *pani* from Muslims in Kolkata.
    examples:
      - id: whats_this_this_is_hot_water
        script: এটা গরম <পানি|জল>।
        english: This is hot water.
      - script: <পানি|জল> আছে?
        english: Is there any water?
  - id: mishti
    script: মিষ্টি
    romanization: mishṭi
    english: sweets, sweet
    partOfSpeech: noun
    searchTerms: [dessert]
    usageNote: As a noun it covers the whole range of traditional sweets, most of them made from milk. As an adjective it describes a taste, a smile or a voice.
    culturalNote: Good news comes with a box of sweets, whether it is an exam passed or a baby born. A box is also the safest gift for your first visit to a home.
    examples:
      - script: ওটা কি মিষ্টি?
        english: Is that a sweet?
      - id: whats_this_the_tea_is_very_sweet
        script: চা খুব মিষ্টি।
        english: The tea is very sweet.
  - id: gorom
    script: গরম
    romanization: gôrom
    english: hot
    partOfSpeech: adjective
    searchTerms: [warm, heat]
    usageNote: Use it for temperature, whether of food or of the weather. Chili heat is a different word, *jhal*.
    culturalNote: Snack sellers and proud cooks double it to *gôrom gôrom*, “piping hot.” It is your cue to eat right away.
    examples:
      - script: চা কি খুব গরম?
        english: Is the tea very hot?
      - script: ঢাকায় খুব গরম।
        english: It’s very hot in Dhaka.
  - id: acchha
    script: আচ্ছা
    romanization: acchha
    english: I see, well
    partOfSpeech: interjection
    synonyms: [bhalo, he, ji]
    usageNote: 'Your tone sets the meaning: falling for “I see” or “okay,” rising for “really?” Before a question it works like “by the way.”'
    culturalNote: Phone calls often wind down with a string of *acchha, acchha*. Dropping one in while someone talks shows that you are listening.
    examples:
      - script: আচ্ছা, ধন্যবাদ।
        english: I see, thank you.
      - script: আচ্ছা, ওটা কী?
        english: By the way, what’s that?
exercises:
  - { type: matching, words: [cha, pani, mishti, gorom] }
  - { type: listening, word: ota, optionLanguage: bengali, distractors: [eta, ami, apni] }
  - { type: flashcard, word: acchha }
  - type: multipleChoice
    sentence: whats_this_whats_this
    words: [eta, ki_what]
    distractors:
      - whats_this_whats_that
      - whats_this_is_this_tea
      - script: এটা কেমন?
        english: How is this one?
  - { type: multipleChoice, word: pani, optionLanguage: bengali, distractors: [cha, mishti, gorom] }
  - type: listening
    sentence: whats_this_the_tea_is_very_sweet
    words: [cha, mishti]
    distractors:
      - yes_and_no_the_tea_is_very_hot
      - whats_this_tea_and_sweets
      - script: মিষ্টি খুব ভালো।
        english: The sweets are very good.
  - type: fillBlank
    sentence:
      script: ওটাও মিষ্টি।
      english: That one over there is sweet too.
    words: [ota]
    gap: ওটাও
    distractors: [এটাও, এটা]
  - type: sentenceBuilding
    sentence: whats_this_this_is_hot_water
    words: [gorom, pani]
    placedTileCount: 1
    spareTiles: [চা, মিষ্টি]
  - type: fillBlank
    sentence: whats_this_and_whats_this
    words: [ki_what]
    gap: কী
    distractors: [কেমন, ঠিক]
  - type: dialogue
    setting: Rina brings in a tray
    turns:
      - speaker: rina
        script: এই নিন, আপনার চা।
        english: Here you are, your tea.
      - intent: Thank her and ask what the other thing is
        word: ota
        script: ধন্যবাদ। ওটা কী?
        english: Thank you. What’s that?
        distractors:
          - script: ধন্যবাদ। চা কেমন?
            english: Thank you. How is the tea?
      - speaker: rina
        script: ওটা মিষ্টি। রসগোল্লা!
        english: That’s a sweet. A rosogolla!
      - intent: Ask whether the tea is very hot
        word: gorom
        script: আচ্ছা! চা কি খুব গরম?
        english: I see! Is the tea very hot?
        distractors:
          - script: আচ্ছা! চা কি খুব মিষ্টি?
            english: I see! Is the tea very sweet?
      - speaker: rina
        script: হ্যাঁ, খুব গরম। আগে রসগোল্লা!
        english: Yes, very hot. Rosogolla first!
