id: open_the_window
title: Open the window
goal: Ask someone to open, close or switch on something.
grammar: []
tip:
  title: To close something, “make it closed.”
  text: '“Open” has its own verb, *khulun*, but “close” is *bôndho* plus a form of *kôra*: *dôrjaṭa bôndho korun*. The same phrase switches off a light or a fan. To soften either request, add *ekṭu* and ask it in the future: *dôrjaṭa ekṭu khulben?*'
words:
  - id: dorja
    script: দরজা
    romanization: dôrja
    english: door
    partOfSpeech: noun
    usageNote: 'When you mean the door that you can both see, add *-ṭa*: *dôrjaṭa*. Someone “at the door” is *dôrjay*.'
    culturalNote: Goodbyes rarely end in the living room. The family follows you to the door, where the conversation often starts all over again.
    examples:
      - id: open_the_window_open_door
        script: দরজাটা একটু খুলবেন?
        english: Could you open the door? (polite)
      - script: দেখো@dêkho তো, দরজায় কে?
        english: Go and see who’s at the door. (familiar)
  - id: janala
    script: জানালা
    romanization: janala
    english: window
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জানলা, romanization: janla }
    usageNote: It has three syllables in Bangladesh, *janala*, and usually two in West Bengal, *janla*. Add *-r pashe* to ask for a window seat.
    culturalNote: Windows nearly always have bars or a grille so that they can stay open for the breeze. Many families shut them at dusk to keep the mosquitoes out.
    examples:
      - id: open_the_window_open_window
        script: <জানালাটা|জানলাটা> খুলব?
        english: Shall I open the window?
      - script: আমি <জানালার|জানলার> পাশে বসব।
        english: I’ll sit by the window.
  - id: khola
    script: খোলা
    romanization: khola
    english: to open
    partOfSpeech: verb
    usageNote: 'The vowel shifts between *o* and *u*: *tumi kholo*, but *ami khuli* and *apni khulun*. Unchanged, *khola* is also the adjective “open.”'
    culturalNote: You also “open” your shoes, glasses and shirt when you take them off, so this is the verb you hear at the entrance to a mosque or temple.
    examples:
      - script: অফিস কখন খোলে?
        english: When does the office open?
      - script: দরজা খোলা আছে, আসুন।
        english: The door is open, come in. (polite)
  - id: bondho
    script: বন্ধ
    romanization: bôndho
    english: closed, off
    partOfSpeech: adjective
    searchTerms: [shut]
    usageNote: Alone it describes a state, as in *dôrja bôndho*, “the door is shut.” Add *kôra* to shut something or switch it off.
    culturalNote: Ask which day a market is *bôndho* before you set out. In both Dhaka and Kolkata, the weekly closing day changes from one shopping area to the next.
    examples:
      - id: open_the_window_close_door
        script: দরজাটা বন্ধ করুন।
        english: Close the door. (polite)
      - script: আজ অফিস বন্ধ।
        english: The office is closed today.
  - id: alo
    script: আলো
    romanization: alo
    english: light, lamp
    partOfSpeech: noun
    usageNote: 'It means both daylight and an electric light. Switch one off with *bôndho kôra*, but switch it on with *jalano*, “to light”: *aloṭa jalan*.'
    culturalNote: For the bulb on the ceiling you will hear *laiṭ* at least as often, and *bati* in Bangladesh. A much-loved child is *ghôrer alo*, “the light of the home.”
    examples:
      - id: open_the_window_light_off
        script: আলোটা বন্ধ করব?
        english: Shall I turn off the light?
      - script: এই ঘরে আলো খুব কম।
        english: There’s very little light in this room.
  - id: pakha
    script: পাখা
    romanization: pakha
    english: fan
    partOfSpeech: noun
    usageNote: 'A running fan “moves along”: *pakha cholchhe*. The English word, said *fên*, is just as common for an electric one.'
    culturalNote: Switching on the ceiling fan is among the first things a host does for a guest. During a power cut, out comes the *hatpakha*, a hand fan often made of palm leaf.
    examples:
      - id: open_the_window_fan_not_running
        script: পাখাটা চলছে না।
        english: The fan isn’t working.
      - script: পাখার নিচে বসুন।
        english: Sit under the fan. (polite)
  - id: chalano
    script: চালানো
    romanization: chalano
    english: to switch on, to drive
    partOfSpeech: verb
    usageNote: This is “to make something go,” from *chôla*. Use it for a fan, a TV or a vehicle; the request forms are *chalan* (polite) and *chalao* (familiar).
    culturalNote: Passengers say *aste chalan*, “drive slowly,” to rickshaw and taxi drivers, and nobody thinks it rude.
    examples:
      - id: open_the_window_fan_on
        script: পাখাটা একটু চালাবেন?
        english: Could you switch on the fan? (polite)
      - script: একটু আস্তে চালান।
        english: Drive a little more slowly. (polite)
exercises:
  - { type: matching, words: [dorja, janala, alo, pakha, chabi] }
  - { type: flashcard, word: chalano }
  - { type: multipleChoice, word: bondho, optionLanguage: bengali, distractors: [toiri, thanda, bhari] }
  - type: listening
    sentence: open_the_window_fan_not_running
    words: [pakha]
    distractors:
      - script: পাখাটা চলছে।
        english: The fan is running.
      - script: দরজাটা খুলছে না।
        english: The door won’t open.
      - script: পাখাটা নতুন।
        english: The fan is new.
  - type: multipleChoice
    sentence: open_the_window_open_door
    words: [khola, dorja]
    optionLanguage: bengali
    distractors:
      - script: দরজাটা বন্ধ করবেন?
        english: Could you close the door? (polite)
      - script: ব্যাগটা একটু খুলবেন?
        english: Could you open the bag? (polite)
      - open_the_window_fan_on
  - type: fillBlank
    sentence: open_the_window_close_door
    words: [bondho]
    gap: করুন
    distractors: [করি, করব]
  - type: sentenceBuilding
    sentence:
      script: বারান্দার আলোটা বন্ধ করো।
      english: Turn off the balcony light. (familiar)
    words: [alo, bondho]
    spareTiles: [খোলো, করুন]
  - type: fillBlank
    sentence:
      script: আমি রোজ সকালে <জানালা|জানলা> খুলি।
      english: I open the window every morning.
    words: [khola]
    gap: খুলি
    distractors: [খোলো, খোলেন, খোলে]
  - type: sentenceBuilding
    sentence:
      script: আমার ঘরের পাখাটা চালাও।
      english: Switch on the fan in my room. (familiar)
    words: [chalano]
    spareTiles: [আলোটা, আমি]
  - type: dialogue
    setting: A hot afternoon at Anjali’s home
    turns:
      - speaker: anjali
        script: আজ কী গরম! তুমি ঠিক আছ তো?
        english: It’s so hot today! Are you all right?
      - intent: Ask her to switch on the fan
        word: chalano
        sentence: open_the_window_fan_on
        distractors:
          - script: পাখাটা বন্ধ করবেন?
            english: Could you switch off the fan? (polite)
          - open_the_window_open_door
      - speaker: anjali
        script: চালাচ্ছি। কিন্তু পুরোনো পাখা তো, খুব আস্তে চলে@chôle।
        english: I’ll put it on now. But it’s an old fan, you know. It goes very slowly.
      - intent: Offer to open the window
        word: janala
        sentence: open_the_window_open_window
        distractors:
          - open_the_window_light_off
          - script: <জানালাটা|জানলাটা> বন্ধ করব?
            english: Shall I close the window?
      - speaker: anjali
        script: হ্যাঁ, খোলো। পাখাটা আমার মতো, দুপুরে <ঘুমায়|ঘুমোয়>!
        english: Yes, open it. That fan is like me. It sleeps in the afternoon!
