id: what_do_you_do
title: What do you do?
goal: Say what you do for a living.
grammar: []
tip:
  title: A job is something you “do.”
  text: '*apni ki kôren?* is the usual way to ask about someone’s work. Answer with your profession and no verb, as in *ami shikkhôk*, or with *kôra*: *chakri kori* if you earn a salary and *bêbsha kori* if you run a business. The workplace takes the “in” ending: *kompanite chakri kori*.'
words:
  - id: chakri
    script: চাকরি
    romanization: chakri
    english: job
    partOfSpeech: noun
    synonyms: [kaj]
    usageNote: This is a paid position, while *kaj* is work of any kind. You “do” one with *kôra*, get one with *pawa* and quit with *chhaṛa*.
    culturalNote: Government jobs are prized for their security in both Bangladesh and West Bengal, and many graduates spend years preparing for the entrance exams.
    examples:
      - id: what_do_you_do_chakri_1
        script: আপনি কোথায় চাকরি করেন?
        english: Where do you work? (polite)
      - script: আমার বোন নতুন চাকরি পেয়েছে।
        english: My sister has gotten a new job.
  - id: bebsha
    script: ব্যবসা
    romanization: bêbsha
    english: business
    partOfSpeech: noun
    usageNote: 'Put the goods first, in the possessive: *kapoṛer bêbsha* is a clothing business. The first vowel sounds like the a in “cat.”'
    culturalNote: People often sum up their living in two words, *bêbsha kori*, whether they run one stall or a factory. It is fine to follow up with *kisher bêbsha?*, “in what?”
    examples:
      - id: what_do_you_do_bebsha_1
        script: আমার বাবা ব্যবসা করেন।
        english: My father runs a business.
      - script: ব্যবসা কেমন চলছে?
        english: How is business going?
  - id: shikkhok
    script: শিক্ষক
    romanization: shikkhôk
    english: teacher
    partOfSpeech: noun
    usageNote: Use it to name the profession, never to call out to a teacher. A woman may be called *shikkhôk* or *shikkhika*.
    culturalNote: Former students go on greeting their teachers with deference decades later, and many stand up when one walks into the room.
    examples:
      - script: আমার মা শিক্ষক।
        english: My mother is a teacher.
      - script: উনি আমাদের গানের শিক্ষক।
        english: He is our singing teacher.
  - id: injiniyar
    script: ইঞ্জিনিয়ার
    romanization: injiniyar
    english: engineer
    partOfSpeech: noun
    usageNote: 'No word for “a” is needed: *ami injiniyar* is a whole sentence. To become one is *injiniyar hôwa*.'
    culturalNote: “Doctor or engineer” is the proverbial parental wish, so *ḍaktar-injiniyar* is said almost as one word for a respectable career.
    examples:
      - script: রিনা ইঞ্জিনিয়ার।
        english: Rina is an engineer.
      - id: what_do_you_do_injiniyar_2
        script: আমার ছেলে ইঞ্জিনিয়ার হতে চায়।
        english: My son wants to be an engineer.
  - id: kompani
    script: কোম্পানি
    romanization: kompani
    english: company
    partOfSpeech: noun
    synonyms: [bebsha]
    usageNote: It ends in a vowel, so “at a company” is *kompanite*. For a business that you run yourself, *bêbsha* is the usual word.
    culturalNote: 'Shoppers also use it for a brand: *kon kompanir?* asks who made a fan, a phone or a medicine.'
    examples:
      - id: what_do_you_do_kompani_1
        script: আমি একটা কোম্পানিতে চাকরি করি।
        english: I work at a company.
      - script: এটা কোন কোম্পানির ওষুধ?
        english: Which company makes this medicine?
  - id: nije
    script: নিজে
    romanization: nije
    english: oneself
    partOfSpeech: pronoun
    searchTerms: [myself, yourself]
    forms:
      - { script: নিজের, romanization: nijer, english: one’s own }
      - { script: নিজেকে, romanization: nijeke, english: oneself (object) }
      - { script: নিজেই, romanization: nijei, english: all by oneself }
      - { script: নিজেরা, romanization: nijera, english: 'themselves, ourselves' }
      - { script: নিজেদের, romanization: nijeder, english: 'their own, our own' }
    usageNote: 'One word covers myself, yourself and herself. The possessive *nijer* means “own”: *amar nijer dokan*, my own shop.'
    culturalNote: A host who says *nije ranna korechhi*, “I cooked it myself,” has gone to some trouble for you. That is your cue to praise the dish.
    examples:
      - script: আমি নিজে রান্না করেছি।
        english: I cooked it myself.
      - id: what_do_you_do_nije_2
        script: এটা আমার নিজের দোকান।
        english: This is my own shop.
exercises:
  - type: flashcard
    word: chakri
  - type: multipleChoice
    word: bebsha
    distractors: [bajar, dokan, chhuti]
  - type: listening
    word: shikkhok
    distractors: [daktar, injiniyar, bondhu]
  - type: matching
    words: [shikkhok, injiniyar, kompani, chakri, nije]
  - type: listening
    sentence: what_do_you_do_chakri_1
    words: [chakri]
    distractors:
      - script: আপনি কোথায় থাকেন?
        english: Where do you live? (polite)
      - script: আপনি কখন অফিসে যান?
        english: When do you go to the office? (polite)
      - script: আপনি কীসের ব্যবসা করেন?
        english: What business are you in? (polite)
  - type: fillBlank
    sentence: what_do_you_do_bebsha_1
    words: [bebsha]
    gap: করেন
    distractors: [করি, করো]
  - type: fillBlank
    sentence: what_do_you_do_nije_2
    words: [nije]
    gap: নিজের
    distractors: [নিজে, নিজেকে]
  - type: sentenceBuilding
    sentence: what_do_you_do_injiniyar_2
    words: [injiniyar]
    placedTileCount: 2
    spareTiles: [চাই]
  - type: sentenceBuilding
    sentence: what_do_you_do_kompani_1
    words: [kompani]
    placedTileCount: 2
    spareTiles: [করেন, ব্যবসা]
  - type: dialogue
    setting: Chatting on a long train ride
    turns:
      - speaker: passerby
        script: আপনি কী করেন?
        english: What do you do?
      - intent: Say that you are an engineer, and ask her back
        word: injiniyar
        sentence:
          script: আমি ইঞ্জিনিয়ার। আর আপনি?
          english: I’m an engineer. And you? (polite)
        distractors:
          - script: আমি শিক্ষক। আর আপনি?
            english: I’m a teacher. And you? (polite)
          - script: আমার ভাই ইঞ্জিনিয়ার।
            english: My brother is an engineer.
      - speaker: passerby
        script: আগে চাকরি করতাম। এখন শাড়ির ব্যবসা করি।
        english: I used to have a job. Now I’m in the sari business.
      - intent: Ask whether the business is her own
        word: nije
        sentence:
          script: আপনার নিজের ব্যবসা?
          english: Is it your own business? (polite)
        distractors:
          - script: আপনার ব্যবসা কোথায়?
            english: Where is your business? (polite)
      - speaker: passerby
        script: হ্যাঁ, নিজের। তাই ছুটি চাইলেও পাই না!
        english: Yes, my own. So I get no time off even when I ask for it!
