id: say_hello
title: Say hello
goal: Greet someone and ask how they are.
grammar: [no_copula]
tip:
  title: Two words make a sentence.
  text: 'Bengali needs no “am” or “is” to say who you are: *ami sêm* is “I’m Sam.” To say how someone is doing, end with *achhi* for “I” or *achhen* for polite “you.” That gives you a whole exchange: *kêmon achhen?* (“how are you?”) and *bhalo achhi* (“I’m fine”).'
words:
  - id: assalamu_alaikum
    script: আসসালামু আলাইকুম
    romanization: assalamu alaikum
    english: hello (Muslim greeting)
    partOfSpeech: phrase
    searchTerms: [salam, hi]
    usageNote: Works at any hour, in person or on the phone. It is the opening half of a pair, so expect *walaikum assalam* back.
    culturalNote: Arabic for “peace be upon you,” this is the usual hello among Muslims in both Bangladesh and West Bengal. The younger person normally greets an elder first.
    examples:
      - script: আসসালামু আলাইকুম, কেমন আছেন?
        english: Hello, how are you? (polite)
      - script: আসসালামু আলাইকুম, আমি রিনা।
        english: Hello, I’m Rina.
  - id: walaikum_assalam
    script: ওয়ালাইকুম আসসালাম
    romanization: walaikum assalam
    english: hello (Muslim reply)
    partOfSpeech: phrase
    synonyms: [assalamu_alaikum]
    usageNote: Say it only as the answer to *assalamu alaikum*, never to open a conversation. You can go straight on to *kêmon achhen?*
    culturalNote: It means “and upon you, peace.” Leaving a greeting unanswered feels cold, so people return it even in passing or in the middle of a task.
    examples:
      - script: ওয়ালাইকুম আসসালাম, ভালো আছেন?
        english: Hello to you too. Are you well? (polite)
      - script: ওয়ালাইকুম আসসালাম, আমি করিম।
        english: Hello to you too. I’m Karim.
  - id: nomoshkar
    script: নমস্কার
    romanization: nômoshkar
    english: hello (Hindu greeting)
    partOfSpeech: interjection
    synonyms: [assalamu_alaikum, walaikum_assalam]
    searchTerms: [namaskar, hi]
    usageNote: The reply is the same word, and it can also close a formal conversation. Press your palms together in front of your chest as you say it.
    culturalNote: Hindus use it on both sides of the border, and in Kolkata it is also the general formal greeting. If you are unsure which hello fits, let the other person go first and answer in kind.
    examples:
      - id: say_hello_hello_im_mita
        script: নমস্কার, আমি মিতা।
        english: Hello, I’m Mita.
      - script: নমস্কার, ভালো আছেন?
        english: Hello, are you well? (polite)
  - id: ami
    script: আমি
    romanization: ami
    english: I
    partOfSpeech: pronoun
    forms:
      - { script: আমিও, romanization: amio, english: I too, grammar: inclusive }
      - { script: আমার, romanization: amar, english: my, grammar: possessive }
      - { script: আমারও, romanization: amaro, english: 'my … too, mine too', grammar: possessive }
      - { script: আমাকে, romanization: amake, english: me, grammar: objective }
      - { script: আমাকেও, romanization: amakeo, english: me too, grammar: objective }
      - { script: আমরা, romanization: amra, english: we, grammar: plural_pronouns }
      - { script: আমরাও, romanization: amrao, english: we too, grammar: plural_pronouns }
      - { script: আমাদের, romanization: amader, english: 'our, us', grammar: plural_pronouns }
      - { script: আমিই, romanization: amii, english: I myself, grammar: emphatic }
    usageNote: Follow it with your name to introduce yourself. When there is a verb, the ending already shows who is speaking, so *ami* is often left out.
    culturalNote: Men and women speak of themselves in exactly the same words. Bengali never changes a pronoun or a verb for gender.
    examples:
      - script: আমি স্যাম।
        english: I’m Sam.
      - id: say_hello_im_fine
        script: আমি ভালো আছি।
        english: I’m fine.
  - id: apni
    script: আপনি
    romanization: apni
    english: you (polite)
    partOfSpeech: pronoun
    forms:
      - { script: আপনিও, romanization: apnio, english: you too (polite), grammar: inclusive }
      - { script: আপনার, romanization: apnar, english: your (polite), grammar: possessive }
      - { script: আপনারও, romanization: apnaro, english: yours too (polite), grammar: possessive }
      - { script: আপনাকে, romanization: apnake, english: 'you, to you (polite)', grammar: objective }
      - { script: আপনাকেও, romanization: apnakeo, english: to you too (polite), grammar: objective }
      - { script: আপনারা, romanization: apnara, english: 'you (polite, plural)', grammar: plural_pronouns }
      - { script: আপনাদের, romanization: apnader, english: 'your, to you (polite, plural)', grammar: plural_pronouns }
    usageNote: 'Its verbs end in *-n*, as in *achhen*. On its own with a rising voice, *apni?* hands a question back: “and you?”'
    culturalNote: Bengali has three words for “you,” and this is the one for elders, strangers and new colleagues. Start with it, and people will tell you when to be less formal.
    examples:
      - id: say_hello_how_are_you
        script: আপনি কেমন আছেন?
        english: How are you? (polite)
      - script: ভালো আছি। আপনি?
        english: I’m fine. And you? (polite)
  - id: kemon
    script: কেমন
    romanization: kêmon
    english: how, what like
    partOfSpeech: adverb
    usageNote: It comes just before the verb, or last if there is no verb. Put it after any noun to ask what that thing is like.
    culturalNote: Asking after someone’s health comes before any business, even on a short call. People who know you will go on to ask about your parents too.
    examples:
      - script: কেমন আছেন, রিনা?
        english: How are you, Rina? (polite)
      - script: ঢাকা কেমন?
        english: What is Dhaka like?
  - id: achhe
    script: আছে
    romanization: achhe
    english: to be, to have
    partOfSpeech: verb
    searchTerms: [there is, am, is, are]
    forms:
      - { script: আছি, romanization: achhi, english: 'I am, we are' }
      - { script: আছেন, romanization: achhen, english: 'you are, he or she is (polite)' }
      - { script: আছ, romanization: achho, english: you are (familiar), grammar: tumi }
      - { script: ছিলাম, romanization: chhilam, english: 'I was, we were', grammar: simple_past }
      - { script: ছিলে, romanization: chhile, english: you were (familiar), grammar: simple_past }
      - { script: ছিল, romanization: chhilo, english: 'he, she or it was', grammar: simple_past }
      - { script: ছিলেন, romanization: chhilen, english: 'you were, he or she was (polite)', grammar: simple_past }
    usageNote: Use *achhi* for yourself, *achhen* for polite “you” and *achhe* for things. It tells how or where someone is, or that something is there, but never who someone is.
    culturalNote: Asked how they are, people sometimes just say *achhi*, “I’m here.” It is a wry way to say that life is going on as usual.
    examples:
      - id: say_hello_are_you_well
        script: ভালো আছেন?
        english: Are you well? (polite)
      - script: চা আছে?
        english: Is there any tea?
  - id: bhalo
    script: ভালো
    romanization: bhalo
    english: good, well
    partOfSpeech: adjective
    searchTerms: [fine]
    usageNote: 'One word covers both “good” and “well”: *bhalo cha* is good tea, and *bhalo achhi* is “I’m well.” Say the *bh* as a b with a breath after it.'
    culturalNote: This is the expected first answer to “how are you?” whatever the day has been like. Real news, good or bad, comes once you are both sitting down.
    examples:
      - script: ভালো আছি, ধন্যবাদ।
        english: I’m fine, thank you.
      - script: রিনা খুব ভালো।
        english: Rina is very nice.
  - id: dhonnobad
    script: ধন্যবাদ
    romanization: dhonnobad
    english: thank you
    partOfSpeech: interjection
    searchTerms: [thanks]
    usageNote: 'Hold the double n for a beat: *dhon-no-bad*. For “thanks a lot,” say *ônek dhonnobad*.'
    culturalNote: It is said less often than “thanks” in English and can sound formal within a family. At home, a smile or praise for the food does the same job.
    examples:
      - id: say_hello_thank_you_mita
        script: ধন্যবাদ, মিতা।
        english: Thank you, Mita.
      - script: অনেক ধন্যবাদ!
        english: Thanks a lot!
exercises:
  - { type: multipleChoice, word: nomoshkar, distractors: [dhonnobad, bhalo, ami] }
  - { type: listening, word: dhonnobad, distractors: [nomoshkar, kemon, apni] }
  - { type: flashcard, word: assalamu_alaikum }
  - { type: matching, words: [ami, apni, bhalo, kemon] }
  - { type: multipleChoice, word: walaikum_assalam, optionLanguage: bengali, distractors: [dhonnobad, kemon, bhalo] }
  - type: listening
    sentence: say_hello_how_are_you
    words: [kemon, apni]
    distractors: [say_hello_im_fine, say_hello_hello_im_mita, say_hello_thank_you_mita]
  - type: fillBlank
    sentence: say_hello_im_fine
    words: [achhe]
    gap: আছি
    distractors: [আছেন, আছে]
  - type: sentenceBuilding
    sentence:
      script: নমস্কার, আমি স্যাম।
      english: Hello, I’m Sam.
    words: [nomoshkar, ami]
    placedTileCount: 1
    spareTiles: [আপনি]
  - type: sentenceBuilding
    sentence: say_hello_how_are_you
    words: [kemon, achhe]
    placedTileCount: 1
    spareTiles: [আছি]
  - type: dialogue
    setting: Rina’s mother opens the door in Dhaka
    turns:
      - speaker: salma
        script: আসসালামু আলাইকুম।
        english: Hello.
      - intent: Return her greeting and say who you are
        word: walaikum_assalam
        script: ওয়ালাইকুম আসসালাম। আমি স্যাম।
        english: Hello to you too. I’m Sam.
        distractors:
          - script: ধন্যবাদ। আমি স্যাম।
            english: Thank you. I’m Sam.
      - speaker: salma
        script: স্যাম! আমি সালমা। কেমন আছেন?
        english: Sam! I’m Salma. How are you?
      - intent: Say you’re fine and ask her back
        word: bhalo
        script: ভালো আছি। আপনি কেমন আছেন?
        english: I’m fine. How are you? (polite)
        distractors:
          - script: আমি স্যাম। আপনি সালমা?
            english: I’m Sam. Are you Salma? (polite)
      - speaker: salma
        script: ভালো আছি। আসুন, আসুন!
        english: I’m fine. Come in, come in!
