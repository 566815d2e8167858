id: change_of_plan
title: A change of plan
goal: Cancel politely and suggest another time.
grammar: []
tip:
  title: Soften it, explain it, offer another day.
  text: 'Open with *kichhu mone korben na*, “please don’t mind,” or *kichhu mone koro na* to a friend. Bring in your reason with *ashole*, then offer something else with *bôrong*: *bôrong kal ashi?* is “shall I come tomorrow instead?”'
words:
  - id: batil
    script: বাতিল
    romanization: batil
    english: canceled
    partOfSpeech: adjective
    searchTerms: [cancel]
    usageNote: With *kôra* someone cancels a thing, and with *hôwa* it gets canceled.
    culturalNote: This is the word on station boards and in the news when fog or a storm stops trains and ferries. For a date with a friend, many people just use the English “cancel.”
    examples:
      - id: change_of_plan_batil_1
        script: আজকের মিটিং বাতিল হয়েছে।
        english: Today’s meeting has been canceled.
      - script: টিকিটটা বাতিল করতে চাই।
        english: I want to cancel the ticket.
  - id: oshubidha
    script: অসুবিধা
    romanization: ôshubidha
    english: inconvenience
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: অসুবিধে, romanization: ôshubidhe }
    synonyms: [shomoshsha]
    usageNote: The person put out takes the possessive, with *hôwa* or *achhe*. Follow the word with *nei* for “no trouble” or “that’s fine.”
    culturalNote: Saying that you have “a little inconvenience” on a certain day is a complete and polite excuse. Hosts also use the word to ask, again and again, whether you are comfortable.
    examples:
      - id: change_of_plan_oshubidha_1
        script: কাল আমার একটু <অসুবিধা|অসুবিধে> আছে।
        english: Tomorrow is a little difficult for me.
      - script: আপনার কোনো <অসুবিধা|অসুবিধে> হচ্ছে?
        english: Are you (polite) having any trouble?
  - id: borong
    script: বরং
    romanization: bôrong
    english: rather, instead
    partOfSpeech: adverb
    usageNote: 'It introduces the option you prefer, and often sits right after the subject: *tumi bôrong…*, “why don’t you… instead.”'
    culturalNote: A counteroffer with *bôrong* lets you turn down a plan without saying no, and shows that you still want the company.
    examples:
      - id: change_of_plan_borong_1
        script: আজ না, বরং কাল এসো।
        english: Not today, come tomorrow instead.
      - script: আপনি বরং একটা রিকশা নিন।
        english: Why don’t you (polite) take a rickshaw instead?
  - id: ashole
    script: আসলে
    romanization: ashole
    english: actually
    partOfSpeech: adverb
    usageNote: Start a sentence with it to explain or correct something. Keep all three syllables, since *ashle* is a form of “to come.”
    culturalNote: A drawn-out *ashole…* warns the listener that something awkward is on its way. In Bangladesh *asholei?* is also a common “really?”
    examples:
      - script: আসলে@ashole আমার শরীর ভালো নেই।
        english: Actually, I’m not feeling well.
      - script: তুমি আসলে@ashole কী চাও?
        english: What do you (familiar) actually want?
  - id: nishchit
    script: নিশ্চিত
    romanization: nishchit
    english: sure, confirmed
    partOfSpeech: adjective
    usageNote: It describes a person who is sure or a plan that is settled. *nishchit kôra* is “to confirm.”
    culturalNote: It sounds a little formal, at home in booking messages and offices. Friends often borrow the English “sure,” or check with *ṭhik to?*
    examples:
      - script: আপনি কি নিশ্চিত?
        english: Are you (polite) sure?
      - script: তারিখটা এখনো নিশ্চিত হয়নি।
        english: The date hasn’t been confirmed yet.
  - id: mone_kora
    script: মনে করা
    romanization: mone kôra
    english: to suppose, to mind
    partOfSpeech: verb
    synonyms: [mone_howa]
    usageNote: With *kichhu* it means to take offense; without it, to think or suppose. *mone korun* sets up an example, like “let’s say.”
    culturalNote: '*kichhu mone korben na* does much of the work of English “sorry.” People say it before a personal question, when leaving early or when declining food.'
    examples:
      - id: change_of_plan_mone_kora_1
        script: কিছু মনে করবেন না।
        english: Please don’t take it the wrong way (polite).
      - script: মনে করুন, এটা আপনারই বাড়ি@bari।
        english: Think of this as your (polite) own home.
  - id: kotha_dewa
    script: কথা দেওয়া
    romanization: kôtha dewa
    english: to promise
    partOfSpeech: verb
    usageNote: Literally “to give word.” Say *kôtha dicchhi* for “I promise,” and mark the person you promise with *-ke*.
    culturalNote: “I’ll try” is the usual answer to an invitation, so giving your word stands out. People speak with respect of someone who can *kôtha rakha*, keep it.
    examples:
      - script: কথা দিচ্ছি, আর দেরি হবে না।
        english: I promise I won’t be late again.
      - id: change_of_plan_kotha_dewa_2
        script: আমি মাকে কথা দিয়েছি।
        english: I’ve promised Mom.
exercises:
  - { type: multipleChoice, word: batil, distractors: [toiri, joruri, khali] }
  - { type: flashcard, word: mone_kora }
  - { type: matching, words: [oshubidha, borong, ashole, nishchit, kotha_dewa] }
  - type: listening
    sentence: change_of_plan_batil_1
    words: [batil]
    distractors:
      - script: আজকের মিটিং শুরু হয়েছে।
        english: Today’s meeting has started.
      - script: আজকের ট্রেন বাতিল হয়েছে।
        english: Today’s train has been canceled.
      - script: আজকের ক্লাস শেষ হয়েছে।
        english: Today’s class has ended.
  - { type: listening, word: nishchit, distractors: [dukkhito, klanto, besto] }
  - type: fillBlank
    sentence: change_of_plan_oshubidha_1
    words: [oshubidha]
    gap: আমার
    distractors: [আমি, আমাকে, আমরা]
  - type: multipleChoice
    sentence: change_of_plan_borong_1
    words: [borong]
    optionLanguage: bengali
    distractors:
      - script: কাল না, বরং আজ এসো।
        english: Not tomorrow, come today instead.
      - script: আজ এসো, কালও এসো।
        english: Come today, and come tomorrow too.
      - script: আজ না, বরং কাল যাও।
        english: Not today, go tomorrow instead.
  - type: fillBlank
    sentence: change_of_plan_kotha_dewa_2
    words: [kotha_dewa]
    gap: মাকে
    distractors: [মা, মায়ের]
  - type: sentenceBuilding
    sentence: change_of_plan_mone_kora_1
    words: [mone_kora]
    placedTileCount: 1
    spareTiles: [করব, করেছি]
  - type: dialogue
    setting: You call Amit an hour before dinner
    turns:
      - speaker: amit
        script: হ্যালো, স্যাম! রাতে আসছ তো?
        english: Hello, Sam! You’re coming tonight, right?
      - intent: Apologize and explain that you have a fever
        word: ashole
        script: কিছু মনে কোরো না, আসলে@ashole আমার জ্বর।
        english: I hope you (familiar) don’t mind, but I actually have a fever.
        distractors:
          - script: কোনো চিন্তা কোরো না, আমি এখন সুস্থ।
            english: Don’t worry (familiar), I’m well now.
      - speaker: amit
        script: তাহলে বিশ্রাম নাও। কোনো <অসুবিধা|অসুবিধে> নেই।
        english: Then get some rest. It’s no trouble at all.
      - intent: Offer to come on Sunday instead
        word: borong
        script: আমি বরং রবিবার আসব। কথা দিচ্ছি।
        english: I’ll come on Sunday instead. I promise.
        distractors:
          - script: আমি রবিবারও আসতে পারব না।
            english: I can’t come on Sunday either.
          - script: আমি বরং এখনই বের হচ্ছি।
            english: I’m setting off right now instead.
      - speaker: amit
        script: ঠিক আছে। আজ তোমার ইলিশটা আমিই খাব!
        english: All right. Tonight I’ll eat your hilsa myself!
