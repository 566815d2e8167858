id: in_bengali_class
title: In Bengali class
goal: Ask a teacher for help with a word.
grammar: [causative]
tip:
  title: Add -no to make someone else do it.
  text: 'Many verbs have a partner in *-ano* that means causing the action: *bojha*, understand, gives *bojhano*, explain, just as *dêkha*, see, gives *dêkhano*, show. These verbs keep their a before most endings, so *bujhi* is “I understand” and *bojhai* is “I explain.” Their participle ends in *-iye*, as in the handy request *ekṭu bujhiye din*, “please explain.”'
words:
  - id: klas
    script: ক্লাস
    romanization: klas
    english: class
    partOfSpeech: noun
    usageNote: Students “do” a class, *klas kôra*, while the teacher “takes” it, *klas newa*.
    culturalNote: It also means a grade at school. Ask a child *kon klase pôṛo?* and the number usually comes back in English.
    examples:
      - id: in_bengali_class_klas_1
        script: আজ আমার বাংলা ক্লাস আছে।
        english: I have Bengali class today.
      - script: তুমি কোন ক্লাসে পড়ো?
        english: What grade are you in? (familiar)
  - id: bhasha
    script: ভাষা
    romanization: bhasha
    english: language
    partOfSpeech: noun
    usageNote: Give the bh its puff of air, or you will say *basha*, home. “In a language” is *bhashay*.
    culturalNote: February 21 honors the protesters killed in Dhaka in 1952 while demanding official status for Bengali. It is now also International Mother Language Day.
    examples:
      - script: বাংলা খুব মিষ্টি ভাষা।
        english: Bengali is a very sweet language.
      - script: আপনি <কয়টা|কটা> ভাষা জানেন?
        english: How many languages do you know? (polite)
  - id: shobdo
    script: শব্দ
    romanization: shôbdo
    english: word, sound
    partOfSpeech: noun
    synonyms: [kotha]
    searchTerms: [noise]
    usageNote: For a meaning, ask *ei shôbder mane ki?* With *kôra* or *hôwa* it has its other sense, a noise.
    culturalNote: 'Everyday Bengali words have many sources: *chabi* and *janala* came from Portuguese, and *dokan* came through Persian.'
    examples:
      - id: in_bengali_class_shobdo_1
        script: এই শব্দের মানে কী?
        english: What does this word mean?
      - script: বাইরে কীসের শব্দ?
        english: What’s that noise outside?
  - id: shohoj
    script: সহজ
    romanization: shôhoj
    english: easy
    partOfSpeech: adjective
    usageNote: 'Add *-e* for “easily”: *shôhoje*. To ask for a simpler version, say *shôhoj kore bolun*.'
    culturalNote: Generations of children, above all in West Bengal, have learned to read from Tagore’s primer *shôhoj paṭh*, “Easy Lessons.”
    examples:
      - script: এটা তো খুব সহজ!
        english: Oh, this is really easy!
      - id: in_bengali_class_shohoj_2
        script: একটু সহজ করে@kore বলুন।
        english: Please put it a little more simply.
  - id: kothin
    script: কঠিন
    romanization: koṭhin
    english: difficult
    partOfSpeech: adjective
    synonyms: [shokto]
    searchTerms: [hard]
    usageNote: 'It follows a verbal noun to say that something is hard to do: *bôla koṭhin*, hard to say. For a hard bed or hard bread, use *shôkto*.'
    culturalNote: Once people hear you speak, expect to be asked whether you find Bengali *koṭhin*. A cheerful *ekṭu koṭhin*, “a little hard,” goes down well.
    examples:
      - script: বাংলা লেখা একটু কঠিন।
        english: Writing Bengali is a little difficult.
      - script: পরীক্ষা খুব কঠিন ছিল।
        english: The exam was very hard.
  - id: bojhano
    script: বোঝানো
    romanization: bojhano
    english: to explain
    partOfSpeech: verb
    synonyms: [porano]
    usageNote: 'Requests usually join its participle to *dewa* or *bôla*: *bujhiye din*, *bujhiye bolun*. The listener takes *-ke*.'
    culturalNote: In families it often means reasoning with someone. *oke ekṭu bojhao* asks you to talk some sense into a stubborn relative.
    examples:
      - script: একটু বুঝিয়ে দেবেন?
        english: Could you explain it? (polite)
      - id: in_bengali_class_bojhano_2
        script: উনি খুব ভালো বোঝান।
        english: She explains things very well.
  - id: jiggesh_kora
    script: জিজ্ঞেস করা
    romanization: jiggesh kôra
    english: to ask
    partOfSpeech: verb
    usageNote: The person you ask takes *-ke*. It is only for asking questions; asking for a thing is *chawa*.
    culturalNote: People soften a personal question with *êkṭa kôtha jiggesh kori?*, “may I ask something?” Signs and formal writing use the longer form *jiggasha*.
    examples:
      - script: একটা কথা জিজ্ঞেস করি?
        english: May I ask something?
      - id: in_bengali_class_jiggesh_kora_2
        script: রিনাকে জিজ্ঞেস করো।
        english: Ask Rina. (familiar)
exercises:
  - type: flashcard
    word: bojhano
  - type: listening
    word: bhasha
    distractors: [klas, itihash, bishoy]
  - type: multipleChoice
    word: kothin
    optionLanguage: bengali
    distractors: [shohoj, notun, bhari]
  - type: matching
    words: [klas, shobdo, shohoj, kothin, jiggesh_kora]
  - type: listening
    sentence: in_bengali_class_shobdo_1
    words: [shobdo]
    distractors:
      - script: এই বইয়ের নাম কী?
        english: What is this book called?
      - script: এই শব্দটা খুব সহজ।
        english: This word is very easy.
      - script: এটা কোন ভাষা?
        english: Which language is this?
  - type: fillBlank
    sentence: in_bengali_class_bojhano_2
    words: [bojhano]
    gap: বোঝান
    distractors: [বোঝেন, বোঝাই]
  - type: sentenceBuilding
    sentence: in_bengali_class_klas_1
    words: [klas]
    placedTileCount: 2
    spareTiles: [আছি]
  - type: fillBlank
    sentence: in_bengali_class_jiggesh_kora_2
    words: [jiggesh_kora]
    gap: রিনাকে
    distractors: [রিনার, রিনা]
  - type: sentenceBuilding
    sentence: in_bengali_class_shohoj_2
    words: [shohoj]
    placedTileCount: 1
    spareTiles: [কঠিন]
  - type: dialogue
    setting: Near the end of Bengali class
    turns:
      - speaker: teacher
        script: কারও কোনো প্রশ্ন আছে?
        english: Does anyone have a question?
      - intent: Say that this word is hard, and ask her to explain
        word: bojhano
        sentence:
          script: এই শব্দটা কঠিন। একটু বুঝিয়ে দেবেন?
          english: This word is hard. Could you explain it? (polite)
        distractors:
          - script: এই শব্দটা সহজ। আমি বুঝিয়ে দেব?
            english: This word is easy. Shall I explain it?
      - speaker: teacher
        script: আড্ডা? মানে বন্ধুদের নিয়ে চা আর অনেক গল্প।
        english: Adda? It means tea and a long chat with friends.
      - intent: Say that it is really easy, then
        word: shohoj
        sentence:
          script: তাহলে তো খুব সহজ!
          english: Then it’s really easy!
        distractors:
          - script: তাহলে তো খুব কঠিন!
            english: Then it’s really hard!
          - script: তাহলে তো ক্লাস শেষ!
            english: Then class is over!
      - speaker: teacher
        script: শুরু করা সহজ, শেষ করা কঠিন!
        english: Easy to start, hard to stop!
