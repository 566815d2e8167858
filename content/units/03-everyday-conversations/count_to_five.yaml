id: count_to_five
title: Count to five
goal: Say how many things or people there are.
grammar: [classifier]
tip:
  title: Numbers need a counting word.
  text: 'Add *-ṭa* to a number for things and *-jôn* for people, and leave the noun singular: *pãchṭa mishṭi* is “five sweets” and *tinjôn bondhu* is “three friends.” “Two” has the short forms *duṭo* and *dujôn*. A measure such as *kap* does the job by itself: *tin kap cha*.'
words:
  - id: dui
    script: দুই
    romanization: dui
    english: two
    partOfSpeech: number
    searchTerms: ['2', ২]
    forms:
      - { script: দু, romanization: du, english: two (before a noun) }
      - { script: দুটো, romanization: duṭo, english: two (things) }
      - { script: দুজন, romanization: dujôn, english: two (people) }
      - { script: দুজনের, romanization: dujôner, english: of two people }
      - { script: দুটোয়, romanization: duṭoy, english: at two o’clock, grammar: clock_time }
      - { script: দুটোর, romanization: duṭor, english: of the two }
      - { script: দুটোই, romanization: duṭoi, english: both, grammar: emphatic }
    usageNote: Say *duṭo* for two things, or *duiṭa* as many do in Bangladesh, and *dujôn* for two people. Before a measure it often shortens, especially in West Bengal, to *du*.
    culturalNote: “Two” can be a modest way to say “a little.” A host who asks you to stay for *duṭo bhat* means a whole meal.
    examples:
      - script: দুটো মিষ্টি দিন@dewa।
        english: Two sweets, please. (polite)
      - script: আমরা দুই বোন।
        english: We are two sisters.
  - id: tin
    script: তিন
    romanization: tin
    english: three
    partOfSpeech: number
    searchTerms: ['3', ৩]
    forms:
      - { script: তিনটে, romanization: tinṭe, english: three (things) }
      - { script: তিনটেয়, romanization: tinṭey, english: at three o’clock, grammar: clock_time }
    usageNote: Three things are *tinṭa* in Bangladesh and *tinṭe* in West Bengal. Touch your teeth for the first t, because *ṭin* is a tin can.
    culturalNote: To seal a promise, children say *tin shotti*, “three truths,” much like “cross my heart.”
    examples:
      - id: count_to_five_three_cups_of_tea_please
        script: তিন কাপ চা দিন@dewa।
        english: Three cups of tea, please. (polite)
      - script: আমার তিনজন বন্ধু আসবে।
        english: Three of my friends will come.
  - id: char
    script: চার
    romanization: char
    english: four
    partOfSpeech: number
    searchTerms: ['4', ৪]
    forms:
      - { script: চারটে, romanization: charṭe, english: four (things) }
      - { script: চারটেয়, romanization: charṭey, english: at four o’clock, grammar: clock_time }
    usageNote: With things it becomes *charṭa*, or *charṭe* in West Bengal. Sound the r, or you will be saying *cha*, “tea.”
    culturalNote: 'Markets in Bangladesh sell eggs, limes and bananas by the *hali*, a set of four. Watch out on price tags: the Bengali digit for four looks like an 8.'
    examples:
      - id: count_to_five_there_are_four_of_us
        script: আমরা চারজন।
        english: There are four of us.
      - script: এখানে <চারটা|চারটে> কাপ আছে।
        english: There are four cups here.
  - id: pach
    script: পাঁচ
    romanization: pãch
    english: five
    partOfSpeech: number
    searchTerms: ['5', ৫]
    usageNote: 'Let the vowel pass through your nose, without an n: *pãch*. Five things are *pãchṭa* everywhere.'
    culturalNote: It gives its name to *pãch foṛon*, the mix of five whole spices that is sizzled in oil for many dals and vegetable dishes.
    examples:
      - id: count_to_five_five_sweets_please
        script: পাঁচটা মিষ্টি দিন@dewa।
        english: Five sweets, please. (polite)
      - script: পাঁচ মিনিট বসুন।
        english: Please have a seat for five minutes. (polite)
  - id: koy
    script: কয়
    romanization: kôy
    english: how many
    partOfSpeech: adjective
    forms:
      - { script: কয়টা, romanization: kôyṭa, english: how many (things) }
      - { script: কটা, romanization: kôṭa, english: 'how many (things, short form)' }
      - { script: কয়জন, romanization: kôyjôn, english: how many (people) }
      - { script: কজন, romanization: kôjôn, english: 'how many (people, short form)' }
      - { script: কয়টায়, romanization: kôyṭay, english: at what time, grammar: clock_time }
      - { script: কটায়, romanization: kôṭay, english: at what time (short form), grammar: clock_time }
    usageNote: 'It takes the same endings as a number: *kôyṭa* for things and *kôyjôn* for people. In West Bengal these usually shorten to *kôṭa* and *kôjôn*.'
    culturalNote: New acquaintances ask *apnara kôy bhai-bon?*, “how many brothers and sisters are you?” Count yourself in the answer.
    examples:
      - id: count_to_five_how_many_of_you_are_there
        script: আপনারা <কয়জন|কজন>?
        english: How many of you are there? (polite)
      - script: <কয়টা|কটা> মিষ্টি নেবেন?
        english: How many sweets will you take? (polite)
  - id: shudhu
    script: শুধু
    romanization: shudhu
    english: only
    partOfSpeech: adverb
    usageNote: 'Place it directly before the word it limits: *shudhu cha*, “only tea.” Doubled to *shudhu shudhu*, it means “for no reason.”'
    culturalNote: Asking for *shudhu cha* rarely works in a Bengali home. Serving a guest tea with nothing beside it feels stingy, so at least a biscuit will appear.
    examples:
      - id: count_to_five_ill_only_have_tea
        script: আমি শুধু চা খাব।
        english: I’ll only have tea.
      - script: শুধু একটা দিন@dewa।
        english: Just one, please. (polite)
  - id: aro
    script: আরও
    romanization: aro
    english: even more
    partOfSpeech: adverb
    synonyms: [ar]
    usageNote: 'It goes before an amount or an adjective: *aro duṭo* is “two more” and *aro bhalo* is “even better.”'
    culturalNote: Hosts urge *aro nin*, “take more,” several times, and a first refusal is taken for shyness. Start with a small helping so you have room to say yes.
    examples:
      - script: আরও দুটো দিন@dewa।
        english: Two more, please. (polite)
      - script: এটা আরও ভালো।
        english: This one is even better.
exercises:
  - { type: matching, words: [ek, dui, tin, char, pach] }
  - { type: listening, word: pach, distractors: [char, tin, dui] }
  - { type: matching, words: [koy, shudhu, aro, onek] }
  - type: listening
    sentence: count_to_five_three_cups_of_tea_please
    words: [tin]
    distractors:
      - script: চার কাপ চা দিন@dewa।
        english: Four cups of tea, please. (polite)
      - script: <দুই|দু> কাপ চা দিন@dewa।
        english: Two cups of tea, please. (polite)
      - script: তিন কাপ দুধ দিন@dewa।
        english: Three cups of milk, please. (polite)
  - type: fillBlank
    sentence: count_to_five_there_are_four_of_us
    words: [char]
    gap: চারজন
    distractors: [<চারটা|চারটে>, পাঁচজন]
  - type: multipleChoice
    sentence: count_to_five_ill_only_have_tea
    words: [shudhu]
    optionLanguage: bengali
    distractors:
      - script: আমি আরও চা খাব।
        english: I’ll have more tea.
      - script: আমি এখন চা খাব।
        english: I’ll have tea now.
      - script: আমি শুধু ভাত খাব।
        english: I’ll only have rice.
  - type: fillBlank
    sentence: count_to_five_five_sweets_please
    words: [pach]
    gap: পাঁচটা
    distractors: [পাঁচজন, দুটো]
  - type: fillBlank
    sentence: count_to_five_how_many_of_you_are_there
    words: [koy]
    gap: <কয়জন|কজন>
    distractors: [<কয়টা|কটা>, কোথায়]
  - type: sentenceBuilding
    sentence:
      script: আরও <দুই|দু> কাপ চা দিন@dewa।
      english: Two more cups of tea, please. (polite)
    words: [aro, dui]
    placedTileCount: 2
    spareTiles: [দুজন, নিন]
  - type: dialogue
    setting: Buying sweets before a visit
    turns:
      - speaker: shopkeeper
        script: <কয়টা|কটা> রসগোল্লা দেব?
        english: How many rosogollas would you like?
      - intent: Ask for only three
        word: tin
        script: শুধু <তিনটা|তিনটে> দিন@dewa।
        english: Just three, please. (polite)
        distractors:
          - script: শুধু <চারটা|চারটে> দিন@dewa।
            english: Just four, please. (polite)
      - speaker: shopkeeper
        script: মাত্র <তিনটা|তিনটে>? <বাসায়|বাড়িতে@bari> <কয়জন|কজন>?
        english: Only three? How many people are at home?
      - intent: Admit there are five, and ask for two more
        word: aro
        script: পাঁচজন। আচ্ছা, আরও দুটো দিন@dewa।
        english: Five. All right, two more, please. (polite)
        distractors:
          - script: দুজন। আচ্ছা, আরও পাঁচটা দিন@dewa।
            english: Two. All right, five more, please. (polite)
      - speaker: shopkeeper
        script: এই নিন। আর একটা এখানে খান!
        english: Here you are. And eat one right here!
