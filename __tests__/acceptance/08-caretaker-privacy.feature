Feature: Caretaker privacy

  Scenario: A caretaker works in Telugu and sees no money or phone numbers
    Given a building has a payment, an owner's phone number and a repair with a cost
    When the caretaker chooses Telugu and opens every screen
    Then the labels are in Telugu
    And no amounts or phone numbers appear anywhere
