version: 1
cast:
  - id: learner
    name: You
    voice: male
    description: Called Sam in dialogues. A foreign guest of Rina’s family in Dhaka who also visits Mita’s family in Kolkata. No line depends on Sam’s gender.
  - id: rina
    name: Rina
    voice: female
    description: Sam’s close friend, 29, a Muslim engineer in Dhaka who paints. Uses tumi with Sam once it is taught.
  - id: tanvir
    name: Tanvir
    voice: male
    description: Rina’s younger brother, 21, a university student who loves cricket and street food and is often late. Uses tumi with Sam once it is taught.
  - id: salma
    name: Salma
    voice: female
    description: Rina’s mother, 56, a schoolteacher from Sylhet and a generous host. Sam always says apni to her.
  - id: karim
    name: Karim
    voice: male
    description: Rina’s father, 62, a retired banker who grew up in a village near Barishal and tells stories. Sam always says apni to him.
  - id: mita
    name: Mita
    voice: female
    description: Rina’s friend, 31, a Hindu history teacher in Kolkata who sings. Married to Amit, with a young daughter, Tuli. Moves from apni to tumi with Sam.
  - id: amit
    name: Amit
    voice: male
    description: Mita’s husband, 34, who runs a bookshop in Kolkata and enjoys cooking and travel. Moves from apni to tumi with Sam.
  - id: anjali
    name: Anjali
    voice: female
    description: Mita’s mother, 60, a vegetarian in Kolkata who gardens and helps organize the neighborhood puja. Sam always says apni to her.
  - id: bimal
    name: Bimal
    voice: male
    description: Mita’s father, 66, a retired railway officer who loves poetry, soccer and long chats. Sam always says apni to him.
  - id: shopkeeper
    name: Shopkeeper
    voice: male
    description: Sells in a shop, market, pharmacy or street stall.
  - id: driver
    name: Driver
    voice: male
    description: Drives a rickshaw, taxi or bus.
  - id: doctor
    name: Doctor
    voice: female
    description: Sees patients at a clinic or hospital.
  - id: waiter
    name: Waiter
    voice: male
    description: Serves in a restaurant or tea shop.
  - id: receptionist
    name: Receptionist
    voice: female
    description: Works at the front desk of a hotel, clinic or office.
  - id: passerby
    name: Passerby
    voice: female
    description: A stranger in the street or a fellow passenger.
  - id: officer
    name: Officer
    voice: male
    description: A police or immigration officer.
  - id: colleague
    name: Colleague
    voice: female
    description: Works with Sam and uses apni.
  - id: clerk
    name: Clerk
    voice: male
    description: Works at a ticket or service counter.
  - id: teacher
    name: Teacher
    voice: female
    description: Teaches Sam’s Bengali class.
  - id: neighbor
    name: Neighbor
    voice: male
    description: Lives next door to Sam’s hosts and uses apni.
grammar:
  - { id: no_copula, title: Sentences without “to be” }
  - { id: yes_no_questions, title: Yes-or-no questions with ki }
  - { id: inclusive, title: Inclusive -o }
  - { id: demonstratives, title: This and that }
  - { id: possessive, title: Possessive -r }
  - { id: locative, title: Locative -e and -te }
  - { id: present, title: Simple present }
  - { id: tumi, title: Familiar tumi }
  - { id: third_person, title: Third person }
  - { id: kinship_address, title: Family terms as forms of address }
  - { id: plural_pronouns, title: Plural pronouns }
  - { id: polite_request, title: Polite requests }
  - { id: objective, title: Objective -ke }
  - { id: future, title: Future }
  - { id: classifier, title: Classifiers -ṭa and -jôn }
  - { id: infinitive, title: Infinitive -te }
  - { id: familiar_request, title: Familiar requests }
  - { id: existential_negation, title: Absence with nei }
  - { id: negation, title: Negation with na and nôy }
  - { id: emphatic, title: Emphatic -i }
  - { id: question_words, title: Question words }
  - { id: plural, title: Plurals -ra and -gulo }
  - { id: laga, title: Needs with laga }
  - { id: adjective_order, title: Adjectives before nouns }
  - { id: liking, title: Liking with bhalo laga }
  - { id: comparison, title: Comparison }
  - { id: intensifiers, title: Words of degree }
  - { id: clock_time, title: Clock time }
  - { id: present_continuous, title: Present continuous }
  - { id: postpositions, title: Postpositions of place }
  - { id: obligation, title: Obligation with -te hôbe }
  - { id: present_perfect, title: Present perfect }
  - { id: perfect_negative, title: Negative -ni }
  - { id: simple_past, title: Simple past }
  - { id: duration, title: Duration }
  - { id: participle, title: Participle -e }
  - { id: experiencer_possessive, title: Symptoms with the possessive }
  - { id: future_request, title: Requests for later }
  - { id: verbal_noun, title: Verbal nouns }
  - { id: advice, title: Advice with uchit }
  - { id: compound_verbs, title: Compound verbs }
  - { id: causative, title: Causative verbs }
  - { id: impersonal_passive, title: Impersonal passive with jawa }
  - { id: reported_speech, title: Reported speech }
  - { id: distributive, title: Rates and portions with kore }
  - { id: suggestions, title: Suggestions }
  - { id: conditional, title: Conditional -le }
  - { id: jodi_clauses, title: Conditions with jodi }
  - { id: past_perfect, title: Past perfect }
  - { id: past_continuous, title: Past continuous }
  - { id: habitual_past, title: Habitual past }
  - { id: concession, title: Although and even so }
  - { id: relative_pairs, title: Relative pairs }
  - { id: third_person_wishes, title: Wishes with hok }
  - { id: purpose_clauses, title: Purpose with jate }
  - { id: discourse_particles, title: Conversational particles }
  - { id: echo_words, title: Echo words }
  - { id: counterfactual, title: What would have happened }
names:
  - { script: স্যাম, romanization: sêm, english: Sam }
  - { script: রিনা, romanization: rina, english: Rina }
  - { script: তানভীর, romanization: tanbhir, english: Tanvir }
  - { script: সালমা, romanization: salma, english: Salma }
  - { script: করিম, romanization: korim, english: Karim }
  - { script: মিতা, romanization: mita, english: Mita }
  - { script: অমিত, romanization: omit, english: Amit }
  - { script: অঞ্জলি, romanization: ônjoli, english: Anjali }
  - { script: বিমল, romanization: bimôl, english: Bimal }
  - { script: তুলি, romanization: tuli, english: Tuli }
  - { script: রবীন্দ্রনাথ, romanization: robindronath, english: Rabindranath }
  - { script: নজরুল, romanization: nojrul, english: Nazrul }
  - { script: দুর্গা, romanization: durga, english: Durga }
  - { script: বাংলাদেশ, romanization: bangladesh, english: Bangladesh }
  - { script: ভারত, romanization: bharot, english: India }
  - { script: পশ্চিমবঙ্গ, romanization: poshchimbônggo, english: West Bengal }
  - { script: ঢাকা, romanization: ḍhaka, english: Dhaka }
  - { script: কলকাতা, romanization: kolkata, english: Kolkata }
  - { script: চট্টগ্রাম, romanization: chôṭṭogram, english: Chattogram }
  - { script: সিলেট, romanization: sileṭ, english: Sylhet }
  - { script: খুলনা, romanization: khulna, english: Khulna }
  - { script: রাজশাহী, romanization: rajshahi, english: Rajshahi }
  - { script: বরিশাল, romanization: borishal, english: Barishal }
  - { script: কক্সবাজার, romanization: kôksbajar, english: Cox’s Bazar }
  - { script: সুন্দরবন, romanization: shundorbôn, english: the Sundarbans }
  - { script: শ্রীমঙ্গল, romanization: srimonggol, english: Sreemangal }
  - { script: ধানমন্ডি, romanization: dhanmonḍi, english: Dhanmondi }
  - { script: গুলশান, romanization: gulshan, english: Gulshan }
  - { script: মিরপুর, romanization: mirpur, english: Mirpur }
  - { script: সদরঘাট, romanization: shôdorghaṭ, english: Sadarghat }
  - { script: লালবাগ, romanization: lalbag, english: Lalbagh }
  - { script: নিউ মার্কেট, romanization: niu markeṭ, english: New Market }
  - { script: হাওড়া, romanization: haoṛa, english: Howrah }
  - { script: শিয়ালদা, romanization: shiyalda, english: Sealdah }
  - { script: গড়িয়াহাট, romanization: goṛiyahaṭ, english: Gariahat }
  - { script: দার্জিলিং, romanization: darjiling, english: Darjeeling }
  - { script: শান্তিনিকেতন, romanization: shantiniketôn, english: Santiniketan }
  - { script: শিলিগুড়ি, romanization: shiliguṛi, english: Siliguri }
  - { script: দিঘা, romanization: digha, english: Digha }
  - { script: দিল্লি, romanization: dilli, english: Delhi }
  - { script: পদ্মা, romanization: pôdda, english: the Padma }
  - { script: গঙ্গা, romanization: gôngga, english: the Ganges }
  - { script: মেঘনা, romanization: meghna, english: the Meghna }
  - { script: আমেরিকা, romanization: amerika, english: America }
  - { script: ইংল্যান্ড, romanization: inglênḍ, english: England }
  - { script: কানাডা, romanization: kanaḍa, english: Canada }
  - { script: অস্ট্রেলিয়া, romanization: ôsṭreliya, english: Australia }
  - { script: জাপান, romanization: japan, english: Japan }
  - { script: জার্মানি, romanization: jarmani, english: Germany }
  - { script: নেপাল, romanization: nepal, english: Nepal }
  - { script: লন্ডন, romanization: lônḍon, english: London }
  - { script: নিউ ইয়র্ক, romanization: niu iyôrk, english: New York }
  - { script: সিডনি, romanization: siḍni, english: Sydney }
