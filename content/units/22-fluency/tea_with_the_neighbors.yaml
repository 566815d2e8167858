id: tea_with_the_neighbors
title: Tea with the neighbors
goal: Discuss how the neighborhood has changed.
grammar: [echo_words]
tip:
  title: Echo a word to add “and so on.”
  text: Repeat a word with *ṭ* as its first sound to mean “and that sort of thing.” So *cha-ṭa* is tea and whatever goes with it, and *gôlpo-ṭôlpo* is chatting and so on. The effect is relaxed and offhand, which suits a neighbor’s veranda better than an office.
words:
  - id: para_neighborhood
    script: পাড়া
    romanization: paṛa
    english: neighborhood
    partOfSpeech: noun
    usageNote: “In the neighborhood” is *paṛay*, and *paṛar lok* are the locals. Only the flapped *ṛ* sets it apart from *para*, “to be able,” and many speakers in Bangladesh say the two alike.
    culturalNote: A *paṛa* is a few streets where people know each other, often with its own tea stall and club. In Dhaka you will also hear *môholla* and *elaka*.
    examples:
      - id: tea_with_the_neighbors_para_neighborhood_1
        script: আমাদের পাড়ায় সবাই সবাইকে চেনে।
        english: In our neighborhood everyone knows everyone.
      - script: পাড়ার ছেলেরা ক্রিকেট খেলছে।
        english: The neighborhood boys are playing cricket.
  - id: protibeshi
    script: প্রতিবেশী
    romanization: protibeshi
    english: neighbor
    partOfSpeech: noun
    searchTerms: [neighbour]
    usageNote: It is a little formal. In a chat, people often say *pasher baṛir lok*, “the people next door.”
    culturalNote: Neighbors are addressed as brothers, sisters, aunts and uncles. When one sends over a dish of food, it is good manners not to return the dish empty.
    examples:
      - script: উনি আমাদের নতুন প্রতিবেশী।
        english: He is our new neighbor.
      - script: প্রতিবেশীরা অনেক সাহায্য করেছেন।
        english: The neighbors helped a lot.
  - id: ajkal
    script: আজকাল
    romanization: ajkal
    english: these days
    partOfSpeech: adverb
    searchTerms: [nowadays]
    usageNote: It joins *aj* and *kal*, and goes with the simple present or the continuous. It implies that things used to be different.
    culturalNote: Many an elder’s complaint begins with *ajkalkar chhelemeyera*, “young people these days.” Asking what things were like before will get you a good story.
    examples:
      - script: আজকাল কেউ চিঠি লেখে না।
        english: Nobody writes letters these days.
      - script: আজকাল কী বই-টই পড়ছ?
        english: What books and things are you reading these days? (familiar)
  - id: alap
    script: আলাপ
    romanization: alap
    english: acquaintance, conversation
    partOfSpeech: noun
    synonyms: [kotha, adda, porichoy]
    usageNote: '*alap hôwa* is to get to know someone, and *alap koriye dewa* is to introduce people.'
    culturalNote: In Kolkata it mostly means becoming acquainted, while in Bangladesh *alap kôra* is also to talk something over. Musicians use it for the slow opening of a raga.
    examples:
      - id: tea_with_the_neighbors_alap_1
        script: আপনার <সাথে|সঙ্গে> আলাপ করে@kore ভালো লাগল।
        english: It was nice talking with you. (polite)
      - script: আমাদের আলাপ হয়েছিল ট্রেনে।
        english: We got to know each other on a train.
  - id: tachhara
    script: তাছাড়া
    romanization: tachhaṛa
    english: besides
    partOfSpeech: conjunction
    usageNote: It means “apart from that,” and opens a clause that adds one more reason.
    culturalNote: Turning down an invitation with a single reason can sound curt. People often supply a second with *tachhaṛa*, to show that they really would come if they could.
    examples:
      - script: রাত হয়েছে, তাছাড়া বৃষ্টিও পড়ছে।
        english: It’s late, and besides, it’s raining.
      - id: tea_with_the_neighbors_tachhara_2
        script: বাড়িটা ছোট, তাছাড়া ভাড়াও বেশি।
        english: The house is small, and besides, the rent is high.
  - id: shadharonoto
    script: সাধারণত
    romanization: shadharônoto
    english: usually
    partOfSpeech: adverb
    usageNote: Use it with the simple present, near the start of the sentence. It comes from *shadharon*, “ordinary.”
    culturalNote: It helps you ask about customs without putting anyone on the spot. Ask what people usually bring to a wedding and you will get a more honest answer than by asking what you should bring.
    examples:
      - id: tea_with_the_neighbors_shadharonoto_1
        script: আমি সাধারণত হেঁটে অফিসে যাই।
        english: I usually walk to the office.
      - script: আপনারা সাধারণত কখন খান?
        english: When do you all usually eat? (polite)
exercises:
  - type: multipleChoice
    word: protibeshi
    distractors: [attiyo, otithi, jatri]
  - type: flashcard
    word: alap
  - type: listening
    word: ajkal
    distractors: [shedin, ekdin, porshu]
  - type: matching
    words: [para_neighborhood, tachhara, shadharonoto, alap, protibeshi]
  - type: listening
    sentence:
      script: বসুন, একটু চা-টা খেয়ে যান।
      english: Sit down and have some tea or something before you go. (polite)
    words: [cha]
    distractors:
      - script: বসুন, একটু ভাত খেয়ে যান।
        english: Sit down and have some rice before you go. (polite)
      - script: চলুন, একটু বাজারে ঘুরে আসি@asha_come।
        english: Come on, let’s take a walk around the market. (polite)
      - script: বসুন, একটু বিশ্রাম নিয়ে যান।
        english: Sit down and rest a little before you go. (polite)
  - type: fillBlank
    sentence: tea_with_the_neighbors_para_neighborhood_1
    words: [para_neighborhood]
    gap: পাড়ায়
    distractors: [পাড়া, পাড়াকে]
  - type: multipleChoice
    sentence: tea_with_the_neighbors_shadharonoto_1
    words: [shadharonoto]
    distractors:
      - script: আমি মাঝে মাঝে হেঁটে অফিসে যাই।
        english: I sometimes walk to the office.
      - script: আমি আগে হেঁটে অফিসে যেতাম।
        english: I used to walk to the office.
      - script: আমি সাধারণত বাসে অফিসে যাই।
        english: I usually take the bus to the office.
  - type: fillBlank
    sentence: tea_with_the_neighbors_tachhara_2
    words: [tachhara]
    gap: তাছাড়া
    distractors: [নইলে, যাতে]
  - type: sentenceBuilding
    sentence: tea_with_the_neighbors_alap_1
    words: [alap]
    placedTileCount: 1
    spareTiles: [লাগলাম]
  - type: dialogue
    setting: On a neighbor’s veranda in the late afternoon
    turns:
      - speaker: neighbor
        script: আসুন, বসুন, একটু চা-টা খান। এতদিন পাশে আছেন, ভালো করে@kore আলাপই হয়নি। আমাদের পাড়া কেমন লাগছে?
        english: Come, sit down, have some tea or something. You’ve been next door all this time and we’ve never really talked. How do you like our neighborhood?
      - intent: 'Say that you like it, and give two reasons: the market is near and the neighbors are kind'
        word: tachhara
        sentence:
          script: খুব ভালো লাগছে। বাজার কাছেই, তাছাড়া প্রতিবেশীরাও খুব ভালো।
          english: I like it a lot. The market is near, and besides, the neighbors are very kind.
        distractors:
          - script: তেমন ভালো লাগছে না। বাজার দূরে, তাছাড়া রাস্তাও খুব খারাপ।
            english: I don’t like it much. The market is far, and besides, the road is very bad.
      - speaker: neighbor
        script: আগে আরও সুন্দর ছিল, জানেন? ওই বড় বাড়িটার জায়গায় একটা পুকুর ছিল। বিকেলে সবাই ঘাটে বসে@boshe গল্প-টল্প করতাম।
        english: It used to be even nicer, you know. There was a pond where that big building is. In the afternoons we’d all sit on the steps and chat and so on.
      - intent: Ask where everyone gets together these days
        word: ajkal
        sentence:
          script: তাই নাকি? তাহলে আজকাল আপনারা সবাই কোথায় আড্ডা দেন?
          english: Is that so? Then where do you all get together these days? (polite)
        distractors:
          - script: তাই নাকি? তাহলে ছোটবেলায় আপনারা কোথায় সাঁতার কাটতেন?
            english: Is that so? Then where did you all swim as children? (polite)
      - speaker: neighbor
        script: মোড়ের চায়ের দোকানে। তবে আজকাল সবাই ফোন নিয়ে ব্যস্ত, শুধু আমিই কথা বলি! আপনিও একদিন আসুন না।
        english: At the tea stall on the corner. But these days everyone is busy with their phone, and I’m the only one talking! Do join us one day.
      - intent: Accept, and say that you are usually back by six
        word: shadharonoto
        sentence:
          script: নিশ্চয়ই আসব। আমি সাধারণত ছটার মধ্যে ফিরে আসি@asha_come।
          english: I’ll certainly come. I’m usually back by six.
        distractors:
          - script: আসতে পারব না। আমি সাধারণত দশটার আগে ফিরি না।
            english: I won’t be able to come. I don’t usually get back before ten.
          - script: নিশ্চয়ই আসব। আমি সাধারণত ছটার আগে ঘুম থেকে@theke উঠি।
            english: I’ll certainly come. I usually get up before six.
