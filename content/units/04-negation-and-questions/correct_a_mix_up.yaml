id: correct_a_mix_up
title: That’s not mine
goal: Correct a mix-up about people or things.
grammar: [negation, emphatic]
tip:
  title: Say what it isn’t, then what it is.
  text: 'End with *nôy* to deny that one thing is another: *eṭa amar nôy*, “this isn’t mine.” It becomes *noi* with *ami*, *nôo* with *tumi* and *nôn* with *apni*, while ordinary verbs simply take *na*. To point out the right one, add *-i*: *eṭai amar*, “this is the one that’s mine.”'
words:
  - id: noy_is_not
    script: নয়
    romanization: nôy
    english: to not be
    partOfSpeech: verb
    searchTerms: [is not]
    forms:
      - { script: নই, romanization: noi, english: I am not }
      - { script: নও, romanization: nôo, english: you are not (familiar) }
      - { script: নন, romanization: nôn, english: you are not (polite) }
    usageNote: 'Use it to deny a description, and *nei* to deny presence: *cha gôrom nôy* is “the tea isn’t hot,” but *cha nei* is “there’s no tea.”'
    culturalNote: 'In relaxed speech, especially in Bangladesh, plain *na* does this job for every person: *eṭa amar na*.'
    examples:
      - id: correct_a_mix_up_not_mine
        script: এটা আমার নয়@noy_is_not।
        english: This isn’t mine.
      - script: আমি তানভীর নই, আমি স্যাম।
        english: I’m not Tanvir, I’m Sam.
  - id: bhul
    script: ভুল
    romanization: bhul
    english: mistake, wrong
    partOfSpeech: noun
    usageNote: Before a noun it means “wrong.” Add *kôra* for “to make a mistake.”
    culturalNote: Owning up with *amar bhul*, “my mistake,” sounds more natural in conversation than the rather formal *dukkhito*.
    examples:
      - id: correct_a_mix_up_my_mistake
        script: দুঃখিত, আমার ভুল।
        english: Sorry, my mistake.
      - script: আমি বাংলায় অনেক ভুল করি।
        english: I make a lot of mistakes in Bengali.
  - id: beg
    script: ব্যাগ
    romanization: bêg
    english: bag
    partOfSpeech: noun
    usageNote: One word covers handbags, backpacks and luggage. *bêgṭa* is “the bag” and *bêge* is “in the bag.”
    culturalNote: Many households keep a sturdy *bajarer bêg* just for the trip to the fish and vegetable market.
    examples:
      - script: আপনার ব্যাগটা আমাকে দিন@dewa।
        english: Give me your bag. (polite)
      - script: ব্যাগে কী আছে?
        english: What’s in the bag?
  - id: boi
    script: বই
    romanization: boi
    english: book
    partOfSpeech: noun
    forms:
      - { script: বইয়ের, romanization: boiyer, english: of the book }
      - { script: বইয়ে, romanization: boiye, english: in the book }
    usageNote: 'Count books with *-ṭa*, as in *êkṭa boi*. The possessive slips in a y: *boiyer nam*, “the book’s title.”'
    culturalNote: Dhaka and Kolkata each hold a huge annual *boimela*, or book fair, and whole families make an outing of it.
    examples:
      - script: এই বইটা খুব ভালো।
        english: This book is very good.
      - script: আপনার কাছে বাংলা বই আছে?
        english: Do you have any Bengali books? (polite)
  - id: kon
    script: কোন
    romanization: kon
    english: which
    partOfSpeech: adjective
    forms:
      - { script: কোনটা, romanization: konṭa, english: which one }
      - { script: কোনগুলো, romanization: kon-gulo, english: which ones, grammar: plural }
    usageNote: Use *kon* before a noun and *konṭa* on its own. Don’t confuse it with *kono*, “any.”
    culturalNote: '*kon desh?*, “which country?”, is often the first thing a curious stranger asks a foreigner.'
    examples:
      - id: correct_a_mix_up_which_bag
        script: আপনার ব্যাগ কোনটা?
        english: Which one is your bag? (polite)
      - script: আপনি কোন দেশে থাকেন?
        english: Which country do you live in? (polite)
  - id: oi
    script: ওই
    romanization: oi
    english: that (before a noun)
    partOfSpeech: adjective
    synonyms: [ota]
    usageNote: 'The noun after it usually takes *-ṭa*: *oi baṛiṭa*, “that house.” With no noun, say *oṭa*.'
    culturalNote: People showing you the way say *oi je*, “there it is,” and stretch the vowel when the place is far off.
    examples:
      - script: ওই বাড়িটা আমাদের।
        english: That house is ours.
      - script: ওই ছেলেটা কে?
        english: Who is that boy?
  - id: onno
    script: অন্য
    romanization: onno
    english: other, different
    partOfSpeech: adjective
    usageNote: It asks for a different one, not an extra one. *onno kichhu* is “something else.”
    culturalNote: '*onno din*, “another day,” lets you turn down an invitation without ever saying no.'
    examples:
      - script: অন্য একটা কাপ দিন@dewa।
        english: Please give me a different cup.
      - script: অন্য কিছু খাবেন?
        english: Would you like to eat something else? (polite)
exercises:
  - { type: listening, word: bhul, distractors: [boi, khobor, kaj] }
  - { type: flashcard, word: noy_is_not }
  - { type: multipleChoice, word: boi, optionLanguage: bengali, distractors: [beg, bari, bhai] }
  - { type: matching, words: [bhul, kon, oi, onno] }
  - type: multipleChoice
    sentence: correct_a_mix_up_which_bag
    words: [kon, beg]
    distractors:
      - script: আপনার ব্যাগ কোথায়?
        english: Where is your bag? (polite)
      - script: আপনার বই কোনটা?
        english: Which one is your book? (polite)
      - script: এটা কি আপনার ব্যাগ?
        english: Is this your bag? (polite)
  - type: fillBlank
    sentence:
      script: আমি রিনার ভাই নই।
      english: I’m not Rina’s brother.
    words: [noy_is_not]
    gap: নই
    distractors: [নন, নও]
  - type: listening
    sentence: correct_a_mix_up_my_mistake
    words: [bhul]
    distractors:
      - script: দুঃখিত, আমার সময় নেই।
        english: Sorry, I don’t have time.
      - script: না, এটা ভুল।
        english: No, this is wrong.
      - correct_a_mix_up_not_mine
  - type: fillBlank
    sentence:
      script: চা আছে, কিন্তু গরম নয়@noy_is_not।
      english: There’s tea, but it isn’t hot.
    words: [noy_is_not]
    gap: নয়
    distractors: [নই, নন]
  - type: sentenceBuilding
    sentence:
      script: ওই বইটা আমার নয়@noy_is_not।
      english: That book isn’t mine.
    words: [oi, boi]
    placedTileCount: 1
    spareTiles: [নেই, আমি]
  - type: dialogue
    setting: Collecting your luggage after a bus ride
    turns:
      - speaker: driver
        script: এই নিন, আপনার ব্যাগ।
        english: Here you are, your bag.
      - intent: Say this bag isn’t yours
        word: noy_is_not
        sentence:
          script: এই ব্যাগটা আমার নয়@noy_is_not।
          english: This bag isn’t mine.
        distractors:
          - script: এই ব্যাগে কিছু নেই।
            english: There’s nothing in this bag.
      - speaker: driver
        script: তাহলে কোনটা? ওই বড় ব্যাগটা?
        english: Which one, then? That big bag?
      - intent: Confirm that it is the very one
        word: beg
        sentence:
          script: হ্যাঁ, ওটাই আমার ব্যাগ।
          english: Yes, that one is my bag.
        distractors:
          - script: না, ওটা অন্য ব্যাগ।
            english: No, that’s a different bag.
          - script: হ্যাঁ, ওটা রিনার ব্যাগ।
            english: Yes, that’s Rina’s bag.
      - speaker: driver
        script: আমারই ভুল। এত ভারী! কী আছে এতে?
        english: My mistake. It’s so heavy! What’s in it?
      - intent: Tell him it’s only books
        word: boi
        sentence:
          script: শুধু বই আছে।
          english: There are only books.
        distractors:
          - script: কোনো বই নেই।
            english: There aren’t any books.
