"""First names of the demo students, by sex."""

GIRLS = """
Alice Amel Anaïs Camille Chloé Clara Éléa Emma Eva Fatou Inès Jade Jeanne Julia Léa Léna Lina Lou
Louise Lucie Maëlys Manon Margaux Mila Nina Nour Romane Rose Salomé Sarah Sofia Yasmine Zoé
""".split()

BOYS = """
Adam Amir Arthur Axel Baptiste Eliott Enzo Ethan Gabin Gabriel Hugo Ibrahim Ilyes Jules Léo Louis
Lucas Maël Malo Mathis Moussa Nathan Noah Nolan Paul Rayan Sacha Samuel Théo Timéo Tom Victor Yanis
""".split()

LAST_INITIALS = "ABBCCDDFGGHKLLMMNPPRRSTV"
