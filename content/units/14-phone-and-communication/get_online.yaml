id: get_online
title: Get online
goal: Buy a SIM card and ask for the Wi-Fi.
grammar: []
tip:
  title: Ask whether it “will go.”
  text: To find out whether something is possible or allowed, put *jabe* after a verbal noun. *sim pawa jabe?* asks “can I get a SIM card?”, and *eṭa bêbohar kôra jabe?* asks “may I use this?” The answer is often just *jabe* or *jabe na*.
words:
  - id: sim
    script: সিম
    romanization: sim
    english: SIM card
    partOfSpeech: noun
    usageNote: The word for “card” is usually left off. Keep the s sharp, because *shim* is a kind of bean.
    culturalNote: Sellers in both Bangladesh and India must register each SIM to its owner, so take your passport to the shop.
    examples:
      - id: get_online_sim_1
        script: এখানে সিম পাওয়া যাবে?
        english: Can I get a SIM card here?
      - script: আমি একটা নতুন সিম কিনেছি।
        english: I’ve bought a new SIM card.
  - id: intarnet
    script: ইন্টারনেট
    romanization: inṭarneṭ
    english: internet
    partOfSpeech: noun
    searchTerms: [wifi]
    usageNote: In speech it often shrinks to *neṭ*. When it is down, say *kaj korchhe na*, “it isn’t working.”
    culturalNote: Most people get online by phone with prepaid data, which a neighborhood shop can top up in a minute.
    examples:
      - id: get_online_intarnet_1
        script: ইন্টারনেট কাজ করছে না।
        english: The internet isn’t working.
      - script: এক মাসের ইন্টারনেট কত টাকা?
        english: How much is a month of internet?
  - id: pasward
    script: পাসওয়ার্ড
    romanization: paswarḍ
    english: password
    partOfSpeech: noun
    usageNote: Add *-ṭa* when you mean a particular one. Entering a password is “giving” it, with *dewa*.
    culturalNote: Cafés and hotels often give out the Wi-Fi password only on request. Its letters and digits are spelled out in English, even in the middle of a Bengali sentence.
    examples:
      - id: get_online_pasward_1
        script: পাসওয়ার্ডটা একটু বলবেন?
        english: Could you tell me the password? (polite)
      - id: get_online_pasward_2
        script: আমি পাসওয়ার্ড ভুলে@bhola গেছি।
        english: I’ve forgotten the password.
  - id: charj
    script: চার্জ
    romanization: charj
    english: battery charge
    partOfSpeech: noun
    usageNote: 'A phone “has” charge or not: *charj achhe*, *charj nei*. To plug it in is *charj dewa*.'
    culturalNote: Storms and summer heat can bring power cuts, so people charge their phones and lamps when bad weather is forecast.
    examples:
      - id: get_online_charj_1
        script: আমার ফোনে চার্জ নেই।
        english: My phone is out of battery.
      - id: get_online_charj_2
        script: এখানে চার্জ দেওয়া যাবে?
        english: Can I charge it here?
  - id: noshto
    script: নষ্ট
    romanization: nôshṭo
    english: broken, spoiled
    partOfSpeech: adjective
    usageNote: It describes a machine that has stopped working or food that has gone bad; something snapped or cracked is *bhanga*. *nôshṭo kôra* is to waste or ruin.
    culturalNote: Broken things are usually mended rather than replaced. Most markets have someone who can repair a phone, a fan or an umbrella while you wait.
    examples:
      - id: get_online_noshto_1
        script: ফোনটা নষ্ট হয়ে গেছে।
        english: The phone has stopped working.
      - script: খাবার নষ্ট কোরো না।
        english: Don’t waste food. (familiar)
  - id: bebohar_kora
    script: ব্যবহার করা
    romanization: bêbohar kôra
    english: to use
    partOfSpeech: verb
    usageNote: 'The thing used comes first, and only *kôra* changes. For simple tools people prefer *diye*: *chamoch diye khan*, “eat with a spoon.”'
    culturalNote: On its own, *bêbohar* means the way you treat people. *or bêbohar khub bhalo* is high praise for someone’s manners.
    examples:
      - id: get_online_bebohar_kora_1
        script: আপনার ফোনটা ব্যবহার করতে পারি?
        english: May I use your phone? (polite)
      - script: আপনি কোন সিম ব্যবহার করেন?
        english: Which SIM card do you use? (polite)
exercises:
  - type: flashcard
    word: bebohar_kora
  - type: multipleChoice
    word: noshto
    distractors: [purono, dami, notun]
  - type: matching
    words: [sim, intarnet, charj, noshto, bebohar_kora]
  - type: multipleChoice
    sentence: get_online_pasward_1
    words: [pasward]
    optionLanguage: bengali
    distractors:
      - get_online_pasward_2
      - script: পাসওয়ার্ডটা কাজ করছে না।
        english: The password isn’t working.
      - script: পাসওয়ার্ডটা আমি বলব?
        english: Shall I tell you the password?
  - type: listening
    sentence: get_online_charj_1
    words: [charj]
    distractors:
      - script: আমার ফোনে সিম নেই।
        english: My phone has no SIM card.
      - script: আমার ফোনে টাকা নেই।
        english: My phone is out of credit.
      - get_online_noshto_1
  - type: sentenceBuilding
    sentence: get_online_intarnet_1
    words: [intarnet]
    placedTileCount: 1
    spareTiles: [করছি]
  - type: fillBlank
    sentence: get_online_sim_1
    words: [sim]
    gap: পাওয়া
    distractors: [পাই, পাব]
  - type: fillBlank
    sentence: get_online_bebohar_kora_1
    words: [bebohar_kora]
    gap: করতে
    distractors: [করি, করব]
  - type: sentenceBuilding
    sentence: get_online_noshto_1
    words: [noshto]
    placedTileCount: 1
    spareTiles: [গেছি]
  - type: dialogue
    setting: At a phone shop
    turns:
      - intent: Ask whether you can get a SIM card here
        word: sim
        sentence: get_online_sim_1
        distractors: [get_online_charj_2]
      - speaker: shopkeeper
        script: যাবে। পাসপোর্টটা দিন@dewa। ইন্টারনেটও লাগবে?
        english: You can. Your passport, please. Do you need internet too?
      - intent: Say yes, for one month
        word: intarnet
        sentence:
          script: হ্যাঁ, এক মাসের ইন্টারনেট লাগবে।
          english: Yes, I need a month of internet.
        distractors:
          - script: হ্যাঁ, এক সপ্তাহের ইন্টারনেট লাগবে।
            english: Yes, I need a week of internet.
      - speaker: shopkeeper
        script: সিম দিলাম, কিন্তু ফোন তো চলছে না। নষ্ট নাকি?
        english: I’ve put the SIM in, but the phone won’t turn on. Is it broken?
      - intent: Explain that only the battery is dead
        word: charj
        sentence:
          script: নষ্ট না, শুধু চার্জ নেই।
          english: It isn’t broken; it’s just out of battery.
        distractors:
          - script: চার্জ আছে, কিন্তু ফোনটা নষ্ট।
            english: It’s charged, but the phone is broken.
      - speaker: shopkeeper
        script: তাহলে চার্জে দিয়ে@dewa একটু বসুন। চা খাবেন?
        english: Then plug it in and sit for a bit. Will you have tea?
