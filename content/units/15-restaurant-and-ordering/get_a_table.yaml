id: get_a_table
title: Get a table
goal: Ask for a table and see what is on offer.
grammar: []
tip:
  title: Ask what “will be,” and order by the container.
  text: '*hôbe?* is the everyday way to ask whether something is available: *dujôner jayga hôbe?* means “is there room for two?” When you order, the number and the container come first, with no *-ṭa* and no word for “of”: *êk glas dudh*, a glass of milk.'
words:
  - id: resturent
    script: রেস্টুরেন্ট
    romanization: resṭurenṭ
    english: restaurant
    partOfSpeech: noun
    usageNote: “At” or “to” a restaurant is *resṭurenṭe*. Signs often use another form, *restorã*.
    culturalNote: A simple place serving rice and curry is commonly called a *hoṭel*, even though it has no rooms.
    examples:
      - id: get_a_table_resturent_1
        script: কাছে কোনো ভালো রেস্টুরেন্ট আছে?
        english: Is there a good restaurant nearby?
      - id: get_a_table_resturent_2
        script: আজ আমরা রেস্টুরেন্টে খাব।
        english: We’re eating at a restaurant today.
  - id: jayga
    script: জায়গা
    romanization: jayga
    english: place, space
    partOfSpeech: noun
    usageNote: '*jaygaṭa* is a particular place, while bare *jayga* with *achhe*, *nei* or *hôbe* is room to sit or to put something.'
    culturalNote: In busy, inexpensive eateries strangers share tables as a matter of course, so an empty chair counts as *jayga*.
    examples:
      - id: get_a_table_jayga_1
        script: দুজনের জায়গা হবে?
        english: Is there room for two?
      - script: জায়গাটা খুব সুন্দর।
        english: This place is very beautiful.
  - id: menu
    script: মেনু
    romanization: menu
    english: menu
    partOfSpeech: noun
    usageNote: Ask for it as *menuṭa*, “the menu.” What is on it is *menute*.
    culturalNote: Small rice restaurants may have no printed menu. Ask *ki ki achhe?* and the server will recite the day’s dishes at speed.
    examples:
      - id: get_a_table_menu_1
        script: মেনুটা একটু দেবেন?
        english: Could I have the menu? (polite)
      - id: get_a_table_menu_2
        script: মেনুতে কী কী আছে?
        english: What’s on the menu?
  - id: ordar
    script: অর্ডার
    romanization: ôrḍar
    english: order
    partOfSpeech: noun
    usageNote: The customer “gives” or “does” it, with *dewa* or *kôra*, and the waiter takes it, with *newa*.
    culturalNote: One person usually orders for the whole table, and the dishes are shared rather than each belonging to one diner.
    examples:
      - script: আমরা একটু পরে@pore অর্ডার দেব।
        english: We’ll order in a little while.
      - id: get_a_table_ordar_2
        script: আমি এটা অর্ডার করিনি।
        english: I didn’t order this.
  - id: botol
    script: বোতল
    romanization: botol
    english: bottle
    partOfSpeech: noun
    usageNote: 'Order matters: *êk botol tel* is a bottle of oil, while *teler botol* is the oil bottle, full or empty.'
    culturalNote: When a bottle is shared, people pour the water into their mouths from just above, so that it never touches their lips.
    examples:
      - id: get_a_table_botol_1
        script: এক বোতল <পানি|জল> দিন@dewa।
        english: A bottle of water, please.
      - script: বোতলটা খুলতে পারছি না।
        english: I can’t open the bottle.
  - id: glas
    script: গ্লাস
    romanization: glas
    english: drinking glass
    partOfSpeech: noun
    usageNote: It is only the thing you drink from; eyeglasses are *chôshma*. Some speakers say *gelash*.
    culturalNote: A *glas* need not be made of glass. Steel tumblers are common at home, and many tea stalls serve tea in small glass ones.
    examples:
      - id: get_a_table_glas_1
        script: আরেকটা গ্লাস দেবেন?
        english: Could I have another glass? (polite)
      - id: get_a_table_glas_2
        script: আমি রোজ এক গ্লাস দুধ খাই।
        english: I drink a glass of milk every day.
exercises:
  - type: flashcard
    word: jayga
  - type: multipleChoice
    word: botol
    optionLanguage: bengali
    distractors: [glas, kap, chamoch]
  - type: matching
    words: [menu, ordar, glas, jayga, chamoch]
  - type: multipleChoice
    sentence: get_a_table_resturent_1
    words: [resturent]
    distractors:
      - get_a_table_resturent_2
      - script: রেস্টুরেন্টটা কি অনেক দূরে?
        english: Is the restaurant very far?
      - script: রেস্টুরেন্টে কোনো জায়গা নেই।
        english: There’s no room at the restaurant.
  - type: listening
    sentence: get_a_table_menu_1
    words: [menu]
    distractors:
      - get_a_table_glas_1
      - script: চামচটা একটু দেবেন?
        english: Could I have the spoon? (polite)
      - get_a_table_menu_2
  - type: fillBlank
    sentence: get_a_table_jayga_1
    words: [jayga]
    gap: দুজনের
    distractors: [দুজনকে, তিনজনের]
  - type: sentenceBuilding
    sentence: get_a_table_botol_1
    words: [botol]
    placedTileCount: 1
    spareTiles: [গ্লাস]
  - type: fillBlank
    sentence: get_a_table_ordar_2
    words: [ordar]
    gap: করিনি
    distractors: [করেছি, করেননি]
  - type: sentenceBuilding
    sentence: get_a_table_glas_2
    words: [glas]
    placedTileCount: 3
    spareTiles: [বোতল, খান]
  - type: dialogue
    setting: At a busy restaurant at lunchtime
    turns:
      - speaker: waiter
        script: আসুন, আসুন। আপনারা <কয়জন|কজন>?
        english: Come in, come in. How many are you?
      - intent: Ask whether there is room for three
        word: jayga
        sentence:
          script: তিনজনের জায়গা হবে?
          english: Is there room for three?
        distractors:
          - script: চারজনের জায়গা হবে?
            english: Is there room for four?
          - script: তিনজনের খাবার কত টাকা?
            english: How much is food for three?
      - speaker: waiter
        script: হবে। পাখার নিচে বসুন। এখনই অর্ডার দেবেন?
        english: There is. Sit under the fan. Will you order right away?
      - intent: Ask to see the menu first
        word: menu
        sentence:
          script: আগে মেনুটা একটু দেখি।
          english: Let me look at the menu first.
        distractors:
          - script: আগে একটা গ্লাস দিন@dewa।
            english: Give me a glass first, please.
      - speaker: waiter
        script: মেনু তো নেই। আমিই মেনু! বলুন, কী খাবেন?
        english: There isn’t one. I’m the menu! Tell me, what will you have?
