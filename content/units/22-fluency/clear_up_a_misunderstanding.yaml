id: clear_up_a_misunderstanding
title: Clear things up
goal: Apologize and explain what you would have done.
grammar: [counterfactual]
tip:
  title: “Used to” also means “would have.”
  text: 'Pair the *-le* form with the habitual past to say what would have happened: *janle ashtam* is “if I had known, I would have come.” With *jodi*, both verbs take the habitual past: *jodi jantam, tahole ashtam*. For “if not,” put *na* first: *na bolle*, “if you hadn’t said.”'
words:
  - id: dosh_fault
    script: দোষ
    romanization: dosh
    english: fault
    partOfSpeech: noun
    synonyms: [bhul]
    searchTerms: [blame]
    usageNote: Own up with *amar dosh*, and blame someone with *dosh dewa*. Its closed *o* sets it apart from *dôsh*, ten.
    culturalNote: Apologies often turn into a contest, with each side claiming the fault. *kopaler dosh*, “the fault of fate,” lets everyone off.
    examples:
      - id: clear_up_a_misunderstanding_dosh_fault_1
        script: দোষটা আমারই।
        english: The fault is all mine.
      - script: ওকে দোষ দিও না।
        english: Don’t blame him. (familiar)
  - id: khoma
    script: ক্ষমা
    romanization: khôma
    english: forgiveness
    partOfSpeech: noun
    usageNote: '*khôma kôra* is to forgive, and *khôma chawa* is to apologize. The person you apologize to takes the possessive and *kachhe*.'
    culturalNote: Save it for real hurt; for a bumped elbow, people say “sorry” in English, and *maf kore din* is the homelier plea, especially in Bangladesh. Before a pilgrimage, many Muslims ask relatives and neighbors to forgive any past wrong.
    examples:
      - id: clear_up_a_misunderstanding_khoma_1
        script: আমাকে ক্ষমা করে@kore দিন@dewa।
        english: Please forgive me. (polite)
      - script: আমি ওর কাছে ক্ষমা চেয়েছি।
        english: I’ve apologized to her.
  - id: kheyal
    script: খেয়াল
    romanization: kheyal
    english: attention, notice
    partOfSpeech: noun
    usageNote: '*kheyal kôra* is to notice, and *kheyal rakha* is to keep an eye on someone or something.'
    culturalNote: '*kheyal korini*, “I didn’t notice,” is the accepted excuse for a missed call or for walking past a friend. It tells them that no slight was meant.'
    examples:
      - script: আমি একদম খেয়াল করিনি।
        english: I didn’t notice at all.
      - script: ব্যাগটার দিকে একটু খেয়াল রাখবেন।
        english: Please keep an eye on the bag. (polite)
  - id: bishshash
    script: বিশ্বাস
    romanization: bishshash
    english: belief, trust
    partOfSpeech: noun
    usageNote: 'With *kôra* it is to believe or trust. For “I can’t believe it,” use *hôwa*: *bishshash hocchhe na*.'
    culturalNote: '*bishshash korun*, “believe me,” comes before an earnest excuse or a shopkeeper’s final price. The word is also a surname, spelled Biswas, found among Hindus and Muslims alike.'
    examples:
      - script: আমি তোমাকে বিশ্বাস করি।
        english: I trust you. (familiar)
      - script: আমার তো বিশ্বাসই হচ্ছে না!
        english: I just can’t believe it!
  - id: oboshsho
    script: অবশ্য
    romanization: ôboshsho
    english: admittedly
    partOfSpeech: adverb
    synonyms: [kintu, tobe, tobu, jodio]
    usageNote: It adds a reservation, like “mind you,” often just after the subject. One more vowel makes *ôboshshoi*, “definitely,” so listen to the end.
    culturalNote: Giving the other side its due keeps a complaint friendly. People use it to take the edge off what they have just said.
    examples:
      - script: দাম অবশ্য একটু বেশি।
        english: Admittedly, the price is a bit high.
      - script: আমি যাইনি, রিনা অবশ্য গিয়েছিল।
        english: I didn’t go; Rina did, mind you.
  - id: emni
    script: এমনি
    romanization: emni
    english: for no reason, just because
    partOfSpeech: adverb
    usageNote: It is a complete answer to *kêno?* The form *emnite* means “as a rule” or “otherwise.”
    culturalNote: Friends and relatives call *emni*, with no business at all, and that is the point. It is also a gentle way to dodge a question.
    examples:
      - id: clear_up_a_misunderstanding_emni_1
        script: এমনি ফোন করলাম।
        english: I just called for no reason.
      - script: রাগ কোরো না, এমনি বলেছি।
        english: Don’t be angry; I didn’t mean anything by it. (familiar)
exercises:
  - type: listening
    word: khoma
    distractors: [rag, lojja, koshto]
  - type: multipleChoice
    word: bishshash
    optionLanguage: bengali
    distractors: [chinta, bhoy, anondo]
  - type: flashcard
    word: oboshsho
  - type: matching
    words: [dosh_fault, kheyal, emni, khoma, oboshsho]
  - type: fillBlank
    sentence:
      script: আগে জানলে আমি নিশ্চয়ই আসতাম।
      english: If I had known earlier, I would certainly have come.
    words: [asha_come]
    gap: আসতাম
    distractors: [আসব, এসেছি]
  - type: listening
    sentence: clear_up_a_misunderstanding_emni_1
    words: [emni]
    distractors:
      - script: এইমাত্র ফোন করলাম।
        english: I called just now.
      - script: এক্ষুনি ফোন করছি।
        english: I’ll call immediately.
      - script: এমনি চলে@chole এলাম।
        english: I just dropped by for no reason.
  - type: sentenceBuilding
    sentence: clear_up_a_misunderstanding_khoma_1
    words: [khoma]
    placedTileCount: 1
    spareTiles: [দিই]
  - type: multipleChoice
    sentence:
      script: তুমি না বললে খেয়ালই করতাম না।
      english: If you hadn’t told me, I wouldn’t even have noticed. (familiar)
    words: [kheyal]
    distractors:
      - script: তুমি না বললে বিশ্বাসই করতাম না।
        english: If you hadn’t told me, I wouldn’t even have believed it. (familiar)
      - script: তুমি বললেও আমি খেয়াল করিনি।
        english: Even though you told me, I didn’t notice. (familiar)
      - script: তুমি বলার আগেই খেয়াল করেছি।
        english: I noticed even before you told me. (familiar)
  - type: fillBlank
    sentence: clear_up_a_misunderstanding_dosh_fault_1
    words: [dosh_fault]
    gap: আমারই
    distractors: [আমিই, আমাকেই]
  - type: dialogue
    setting: Making up with Rina the morning after
    turns:
      - speaker: rina
        script: কাল তোমার জন্য এক ঘণ্টা দাঁড়িয়ে ছিলাম। তুমি এলে না, একটা ফোনও করলে না। কী হয়েছিল, বলো তো?
        english: I stood waiting for you for an hour yesterday. You didn’t come, and you didn’t even call. Tell me, what happened?
      - intent: Explain that you didn’t notice her message, and would have come if you had seen it
        word: kheyal
        sentence:
          script: বিশ্বাস করো, তোমার মেসেজটা খেয়াল করিনি। দেখলে নিশ্চয়ই যেতাম।
          english: Believe me, I didn’t notice your message. If I’d seen it, I would certainly have come. (familiar)
        distractors:
          - script: বিশ্বাস করো, তোমার মেসেজটা আগেই দেখেছি। সময় পেলে নিশ্চয়ই যাব।
            english: Believe me, I’ve already seen your message. If I get time, I’ll certainly come. (familiar)
      - speaker: rina
        script: আমি তো ভাবলাম তুমি রাগ করেছ। আমারও অবশ্য ভুল হয়েছে, মেসেজ না পাঠিয়ে ফোন করলেই পারতাম।
        english: And I thought you were angry. Admittedly, I was wrong too; I could have just called instead of sending a message.
      - intent: Take the blame and ask her to forgive you
        word: dosh_fault
        sentence:
          script: না না, দোষটা আমারই। তোমাকে এত কষ্ট দিলাম, ক্ষমা করে@kore দাও।
          english: No, no, the fault is all mine. I put you to so much trouble; forgive me. (familiar)
        distractors:
          - script: হ্যাঁ, দোষটা তোমারই। আমাকে এত কষ্ট দিলে, এবার ক্ষমা চাও।
            english: Yes, the fault is all yours. You put me to so much trouble; now apologize. (familiar)
      - speaker: rina
        script: আরে, বন্ধুর কাছে আবার ক্ষমা কীসের! কিন্তু তোমার হাতে ওটা কী? মিষ্টি নাকি? হঠাৎ মিষ্টি কেন?
        english: Oh, come on, who apologizes to a friend! But what’s that in your hand? Is it sweets? Why sweets all of a sudden?
      - intent: Say there’s no reason, then admit you would have brought more if you had known how angry she was
        word: emni
        sentence:
          script: এমনি আনলাম। তুমি এত রাগ করেছ জানলে অবশ্য আরও আনতাম!
          english: I just brought them for no reason. Mind you, if I’d known you were so angry, I’d have brought more! (familiar)
        distractors:
          - script: নিজের জন্য আনলাম। তুমি চাইলে অবশ্য একটা খেতে পারো!
            english: I brought them for myself. Mind you, you can have one if you like! (familiar)
