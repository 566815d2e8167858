id: say_what_hurts
title: Say what hurts
goal: Tell someone where it hurts.
grammar: [experiencer_possessive]
tip:
  title: Your symptoms belong to you.
  text: 'Put the person in the possessive, then name the body part: *amar matha bêtha* is “my head pain,” or “I have a headache.” To say that it hurts right now, add *korchhe*. The body part is the subject, so that verb stays the same whether you say *amar*, *tomar* or *apnar*.'
words:
  - id: betha
    script: ব্যথা
    romanization: bêtha
    english: pain
    partOfSpeech: noun
    searchTerms: [ache, hurt]
    usageNote: Name the body part and add *bêtha korchhe*, “is hurting.” For getting hurt in a knock or a fall, use *bêtha pawa*.
    culturalNote: When a child tumbles, the nearest adult asks *bêtha peyechho?*, “did you get hurt?” In songs and poems the same word means heartache.
    examples:
      - script: কোথায় ব্যথা করছে?
        english: Where does it hurt?
      - script: আমি হাতে ব্যথা পেয়েছি।
        english: I’ve hurt my hand.
  - id: matha
    script: মাথা
    romanization: matha
    english: head
    partOfSpeech: noun
    usageNote: Besides *matha bêtha*, you will hear *matha ghurchhe*, “my head is spinning,” for feeling dizzy. Don’t say *matha kharap* for a headache, since it means “crazy.”
    culturalNote: Temper is measured by the heat of the head. Someone with *matha gôrom* is angry, and friends will tell them to keep it *ṭhanḍa*.
    examples:
      - script: সকাল থেকে@theke মাথা ব্যথা করছে।
        english: I’ve had a headache since this morning.
      - script: মাথা ঠান্ডা রাখুন।
        english: Keep a cool head.
  - id: pet
    script: পেট
    romanization: peṭ
    english: stomach
    partOfSpeech: noun
    searchTerms: [belly]
    usageNote: A “bad stomach,” *peṭ kharap*, is the everyday way to say you have diarrhea. Pain alone is *peṭ bêtha*.
    culturalNote: Digestion is not an embarrassing subject among family. Mention your stomach and you may be served soft rice and a thin, mild fish stew.
    examples:
      - script: কাল থেকে@theke আমার পেট খারাপ।
        english: I’ve had an upset stomach since yesterday.
      - script: পেটে আর জায়গা নেই।
        english: I have no room left in my stomach.
  - id: hat
    script: হাত
    romanization: hat
    english: hand, arm
    partOfSpeech: noun
    usageNote: 'One word covers everything from shoulder to fingertips, so point when you tell a doctor. Say the t against your teeth: *haṭ* is a village market.'
    culturalNote: 'People eat, give and receive with the right hand. Cooking is credited to the hand as well: *mayer hater ranna* is Mom’s home cooking.'
    examples:
      - script: আগে হাত ধুয়ে নিন।
        english: Wash your hands first.
      - script: আপনার হাতে ওটা কী?
        english: What’s that in your hand?
  - id: pa
    script: পা
    romanization: pa
    english: foot, leg
    partOfSpeech: noun
    forms:
      - { script: পায়ে, romanization: paye, english: 'in the foot, on foot' }
      - { script: পায়ের, romanization: payer, english: of the foot }
    usageNote: 'This is the whole leg as well as the foot. Endings bring in a y: *paye*, “in the foot,” and *payer*, “of the foot.”'
    culturalNote: Touching a person or a book with your foot is disrespectful. If it happens by accident, many people apologize by touching the person and then their own forehead or chest.
    examples:
      - script: হেঁটে হেঁটে পা ব্যথা করছে।
        english: My legs ache from all the walking.
      - script: আমার পায়ের মাপ আট।
        english: My shoe size is eight.
  - id: shorir
    script: শরীর
    romanization: shorir
    english: body, health
    partOfSpeech: noun
    usageNote: 'To say you are unwell, say that your body is bad: *amar shorir kharap*. Plain *ami kharap* would mean that you are a bad person.'
    culturalNote: With older relatives, *shorir kêmon?* comes right after hello. It is a real question, so leave time for the answer.
    examples:
      - script: আপনার শরীর কেমন?
        english: How is your health?
      - script: আজ শরীরটা ভালো লাগছে@laga না।
        english: I don’t feel well today.
exercises:
  - { type: flashcard, word: betha }
  - { type: matching, words: [matha, pet, hat, pa] }
  - { type: listening, word: shorir, distractors: [matha, chul, betha] }
  - type: multipleChoice
    sentence:
      script: আমার পেট খারাপ।
      english: I have an upset stomach.
    words: [pet]
    distractors:
      - script: আমার পা ব্যথা করছে।
        english: My leg hurts.
      - script: আমার খিদে পেয়েছে।
        english: I’m hungry.
      - script: আমার হাত ঠান্ডা।
        english: My hands are cold.
  - { type: multipleChoice, word: hat, optionLanguage: bengali, distractors: [pa, matha, pet] }
  - type: fillBlank
    sentence:
      script: আমার মাথা ব্যথা করছে।
      english: My head hurts.
    words: [matha, betha]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: listening
    sentence:
      script: বাবা পায়ে ব্যথা পেয়েছেন।
      english: Dad has hurt his foot.
    words: [pa]
    distractors:
      - script: বাবা হাতে ব্যথা পেয়েছেন।
        english: Dad has hurt his hand.
      - script: মা মাথায় ব্যথা পেয়েছেন।
        english: Mom has hurt her head.
      - script: মায়ের শরীর ভালো নেই।
        english: Mom isn’t well.
  - type: fillBlank
    sentence:
      script: আপনার কি হাত ব্যথা করছে?
      english: Does your arm hurt? (polite)
    words: [hat]
    gap: করছে
    distractors: [করছেন, করছি, করছ]
  - type: sentenceBuilding
    sentence:
      script: আমার বোনের শরীর খারাপ।
      english: My sister is unwell.
    words: [shorir]
    placedTileCount: 1
    spareTiles: [বোনকে, মাথা]
  - type: dialogue
    setting: At lunch, the day after an outing with Tanvir
    turns:
      - speaker: salma
        script: কী হয়েছে, স্যাম? কিছু খাচ্ছ না কেন?
        english: What’s wrong, Sam? Why aren’t you eating anything?
      - intent: Say that your stomach hurts
        word: pet
        script: আমার পেট ব্যথা করছে।
        english: My stomach hurts.
        distractors:
          - script: আমার হাত ব্যথা করছে।
            english: My arm hurts.
          - script: আমার খুব খিদে পেয়েছে।
            english: I’m very hungry.
      - speaker: salma
        script: কাল তানভীরের <সাথে|সঙ্গে> বাইরে খেয়েছ, তাই না?
        english: You ate out with Tanvir yesterday, didn’t you?
      - intent: Admit it, and say that he is unwell too
        word: shorir
        script: হ্যাঁ, ওরও শরীর খারাপ।
        english: Yes, he’s unwell too.
        distractors:
          - script: হ্যাঁ, ওর শরীর ভালো আছে।
            english: Yes, he’s in good health.
          - script: না, ও বাড়িতে খেয়েছে।
            english: No, he ate at home.
      - speaker: salma
        script: তাহলে আজ দুজনের জন্য শুধু ডাল আর ভাত!
        english: Then it’s just dal and rice for you both today!
