Feature: Offline sync

  Scenario: A tick made offline reaches the admin
    Given the caretaker ticks sweeping while offline
    When the phone reconnects
    Then the tick appears on the admin side
